import type { ReactElement } from "react";
import { useSession } from "@/hooks/useSession";
import { useWords } from "@/hooks/useWords";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** The server answers alike for a deleted check and for someone else's, so this names both. */
export function NotForThisAddress({
  onSwitch,
}: {
  onSwitch: () => void;
}): ReactElement {
  const text = useWords().signIn;
  const { email } = useSession();
  return (
    <EmptyState
      icon="user"
      title={text.notForAddress}
      message={text.notForAddressHint({ email })}
    >
      <Button
        variant="secondary"
        label={text.switchAddress}
        onPress={onSwitch}
      />
    </EmptyState>
  );
}
