import type { ReactElement } from "react";
import { useWords } from "@/hooks/useWords";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

export function UnsavedDialog({
  onStay,
  onLeave,
}: {
  onStay(): void;
  onLeave(): void;
}): ReactElement {
  const { saving } = useWords();
  return (
    <Dialog
      title={saving.leaveTitle}
      onClose={onStay}
      actions={
        <>
          <Button variant="secondary" label={saving.leave} onPress={onLeave} />
          <Button label={saving.stay} onPress={onStay} />
        </>
      }
    >
      <p>{saving.leaveHint}</p>
    </Dialog>
  );
}
