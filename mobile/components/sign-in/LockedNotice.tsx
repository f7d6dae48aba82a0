import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { strings } from "@/constants/strings";
import { followVault } from "@/services/session/lifecycle";

/** The Keychain would not open. Nothing is erased, and the next foreground tries again too. */
export function LockedNotice(): ReactElement {
  const { lockedTitle, lockedHint } = strings.signIn;
  return (
    <EmptyState icon="lock" title={lockedTitle} message={lockedHint}>
      <Button label={strings.common.retry} onPress={followVault} />
    </EmptyState>
  );
}
