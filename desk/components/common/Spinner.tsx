import { LoaderCircle } from "lucide-react";
import type { ReactElement } from "react";

export function Spinner({ size = 16 }: { size?: number }): ReactElement {
  return (
    <LoaderCircle size={size} className="shrink-0 motion-safe:animate-spin" />
  );
}
