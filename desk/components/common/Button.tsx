import type { LucideIcon } from "lucide-react";
import type { ReactElement } from "react";
import { Button as AriaButton, type ButtonProps } from "react-aria-components";
import { Spinner } from "./Spinner";

const BOX =
  "inline-flex items-center justify-center gap-1.5 font-semibold outline-none data-[focus-visible]:outline-progress data-[pressed]:opacity-70 disabled:opacity-50";

/** Also for a link that should look like a button. */
export const BUTTON_LOOKS = {
  primary: `${BOX} min-h-10 rounded-xl bg-accent px-4 text-paper hover:bg-accent-deep`,
  secondary: `${BOX} min-h-10 rounded-xl border bg-paper px-4 text-ink hover:bg-canvas`,
  small: `${BOX} min-h-8 rounded-lg border bg-paper px-2.5 py-1 text-xs text-ink hover:bg-canvas`,
  quiet: `${BOX} min-h-8 rounded-lg px-2 text-accent-deep hover:bg-accent/5`,
};

// The library's own pending state leaves an announcement without a name once the button is gone.
const WAITING: ButtonProps = {
  "aria-disabled": true,
  type: "button",
  onPress: undefined,
  onClick: undefined,
};

interface Props extends Omit<ButtonProps, "children" | "className"> {
  label: string;
  variant?: keyof typeof BUTTON_LOOKS;
  icon?: LucideIcon;
  className?: string;
}

export function Button({
  label,
  variant = "primary",
  icon: Icon,
  className = "",
  isPending,
  ...rest
}: Props): ReactElement {
  return (
    <AriaButton
      className={`${BUTTON_LOOKS[variant]} ${className}`}
      {...rest}
      {...(isPending && WAITING)}
    >
      {isPending ? (
        <Spinner />
      ) : (
        Icon && <Icon size={16} className="shrink-0" />
      )}
      {label}
    </AriaButton>
  );
}
