import type { ProviderCheck } from "@bidcheck/contract/desk/checks";
import type { ReactElement } from "react";
import { actOnCheck } from "@/api/endpoints/orders";
import { Button } from "@/components/common/Button";
import { ChangeNotice } from "@/components/common/ChangeNotice";
import { useChange } from "@/hooks/queries/useChange";
import { useMe } from "@/hooks/queries/useMe";
import { useWords } from "@/hooks/useWords";

export function Taker({
  check: { id, takenBy },
}: {
  check: ProviderCheck;
}): ReactElement {
  const { queue } = useWords();
  const me = useMe();
  const isMine = takenBy !== null && takenBy.id === me?.id;
  const change = useChange(() => actOnCheck(id, isMine ? "release" : "take"));
  return (
    <div className="relative flex flex-wrap items-center justify-end gap-2 text-xs">
      <span className={takenBy ? "font-semibold" : "text-muted"}>
        {takenBy?.name ?? queue.untaken}
      </span>
      <Button
        variant="small"
        label={isMine ? queue.release : queue.take}
        isPending={change.isPending}
        onClick={({ detail }) => detail < 2 && change.mutate()}
      />
      <ChangeNotice error={change.error} />
    </div>
  );
}
