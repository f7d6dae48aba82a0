import type { ReactElement, ReactNode } from "react";

/** The scrolling column of a plain screen. */
export function Column({
  narrow,
  children,
}: {
  narrow?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <main className="relative min-h-0 flex-1 overflow-y-auto">
      <div
        className={`mx-auto flex flex-col gap-3 p-3 ${narrow ? "max-w-2xl" : "max-w-6xl"}`}
      >
        {children}
      </div>
    </main>
  );
}

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <section
      aria-label={title}
      className="card flex flex-col gap-3 p-4 [overflow-wrap:anywhere]"
    >
      <div className="flex min-h-8 items-center justify-between gap-3">
        <h2 className="text-base font-bold">{title}</h2>
        {action}
      </div>
      {children}
    </section>
  );
}
