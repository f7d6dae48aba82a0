import type { ReactElement, ReactNode } from "react";
import { MovingView, usePulse } from "@/lib/motion";

interface Props {
  children: ReactNode;
  /** The opacity at its faintest. */
  to: number;
  durationMs: number;
}

/** Fades out and in for as long as it shows. With Reduce Motion it stands still. */
export function Pulse({ children, to, durationMs }: Props): ReactElement {
  return <MovingView style={usePulse(to, durationMs)}>{children}</MovingView>;
}
