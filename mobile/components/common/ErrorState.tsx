import type { ReactElement } from "react";
import { describeError, describeFailedLoad, hasCode } from "@/api/errors";
import { useWords } from "@/hooks/useWords";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** A load that failed with nothing cached to show instead. */
export function ErrorState({ error, onRetry }: Props): ReactElement {
  const words = useWords();
  const { common } = words;
  const { title, hint } = describeFailedLoad(words, error);
  const offline = hasCode(error, "unreachable");
  if (hasCode(error, "not_found", "refunded", "removed")) {
    return <EmptyState icon="slash" title={describeError(words, error)} />;
  }
  return (
    <EmptyState
      icon={offline ? "wifi-off" : "alert-triangle"}
      title={title}
      message={hint}
    >
      <Button
        variant="secondary"
        icon="refresh-cw"
        label={common.retry}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
