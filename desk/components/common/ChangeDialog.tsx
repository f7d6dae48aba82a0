import type { ReactElement, ReactNode } from "react";
import { useChange } from "@/hooks/queries/useChange";
import { useWords } from "@/hooks/useWords";
import { Button } from "./Button";
import { ChangeNotice } from "./ChangeNotice";
import { Dialog } from "./Dialog";

interface Props<Answer> {
  /** Names the dialog and its button. */
  action: string;
  run(): Promise<Answer>;
  isDisabled?: boolean;
  /** With the answer, if the change was made. */
  onClose(answer?: Answer): unknown;
  children: ReactNode;
}

export function ChangeDialog<Answer>({
  action,
  run,
  isDisabled,
  onClose,
  children,
}: Props<Answer>): ReactElement {
  const { common } = useWords();
  const { mutate, isPending, error } = useChange(run, onClose);
  const cancel = (): unknown => isPending || onClose();
  return (
    <Dialog
      title={action}
      onClose={cancel}
      actions={
        <>
          <Button
            variant="secondary"
            label={common.cancel}
            isDisabled={isPending}
            onPress={cancel}
          />
          <Button
            label={action}
            isDisabled={isDisabled}
            isPending={isPending}
            // Not the second half of the double click that opened it.
            onClick={({ detail }) => detail < 2 && mutate()}
          />
        </>
      }
    >
      <div className="flex flex-col gap-3 [overflow-wrap:anywhere]">
        {children}
      </div>
      <ChangeNotice error={error} />
    </Dialog>
  );
}
