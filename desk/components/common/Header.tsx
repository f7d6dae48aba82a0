import { Link, type LinkProps } from "@tanstack/react-router";
import { ArrowLeft } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import mark from "@/assets/mark.svg";
import { useMe } from "@/hooks/queries/useMe";
import { useWords } from "@/hooks/useWords";
import { LanguageSwitch } from "./LanguageSwitch";
import { SignOutButton } from "./SignOutButton";

const TILE =
  "grid size-10 shrink-0 place-items-center rounded-xl bg-paper shadow-lift";

interface Props {
  title: string;
  subtitle?: ReactNode;
  back?: Pick<LinkProps, "to" | "params">;
  /** The screen's own links and buttons. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  back,
  children,
}: Props): ReactElement {
  const { common } = useWords();
  return (
    <header className="flex items-center gap-3 px-3 py-2.5">
      {back ? (
        <Link
          {...back}
          aria-label={common.back}
          className={`${TILE} active:opacity-70`}
        >
          <ArrowLeft size={18} />
        </Link>
      ) : (
        <img src={mark} alt="" className={`${TILE} p-1`} />
      )}
      <div className="min-w-0 flex-1">
        <h1 title={title} className="truncate text-lg font-bold leading-6">
          {title}
        </h1>
        <div className="flex items-center gap-3 whitespace-nowrap text-xs text-muted">
          {subtitle}
        </div>
      </div>
      {children}
      <div className="flex items-center gap-2 border-l border-outline/40 pl-3">
        <LanguageSwitch />
        <span className="max-w-36 truncate text-xs font-semibold">
          {useMe()?.name}
        </span>
        <SignOutButton />
      </div>
    </header>
  );
}
