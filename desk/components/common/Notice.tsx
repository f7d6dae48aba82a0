import type { ReactElement, ReactNode } from "react";
import { describeError } from "@/api/errors";
import { TONES, type Tone } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";

interface Props {
  title: string;
  tone?: Tone;
  /** More to read, or what to do about it. */
  children?: ReactNode;
}

export function Notice({
  title,
  tone = "neutral",
  children,
}: Props): ReactElement {
  return (
    <div
      role={tone === "accent" ? "alert" : "status"}
      className={`flex flex-col items-start gap-1.5 rounded-xl px-3 py-2 text-xs [overflow-wrap:anywhere] ${TONES[tone]}`}
    >
      <p className="font-semibold">{title}</p>
      {children}
    </div>
  );
}

/** Shows nothing while there is no error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const words = useWords();
  return error ? (
    <Notice tone="accent" title={describeError(words, error)} />
  ) : null;
}
