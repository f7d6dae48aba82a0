import { TriangleAlert } from "lucide-react";
import type { ReactElement } from "react";
import { useWords } from "@/hooks/useWords";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** Offers a way on that keeps unsaved text, which a reload would lose. */
export function Crashed({ reset }: { reset(): void }): ReactElement {
  const { common } = useWords();
  return (
    <EmptyState icon={TriangleAlert} title={common.crashed}>
      <Button variant="secondary" label={common.retry} onPress={reset} />
    </EmptyState>
  );
}
