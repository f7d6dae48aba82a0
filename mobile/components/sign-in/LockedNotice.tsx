import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { useWords } from "@/hooks/useWords";
import { followVault } from "@/services/session/lifecycle";

/** The Keychain would not open. Nothing is erased, and the next foreground tries again too. */
export function LockedNotice(): ReactElement {
  const words = useWords();
  const { lockedTitle, lockedHint } = words.signIn;
  return (
    <EmptyState
      icon="lock"
      tone="accent"
      title={lockedTitle}
      message={lockedHint}
    >
      <Button label={words.common.retry} onPress={followVault} />
    </EmptyState>
  );
}
