import type { ProviderCheck } from "@bidcheck/contract/desk/checks";
import { Link } from "@tanstack/react-router";
import { type ReactElement, useState } from "react";
import {
  BidderAddress,
  Deadline,
  StatusChip,
} from "@/components/checks/CheckFacts";
import { Taker } from "@/components/checks/Taker";
import { Button } from "@/components/common/Button";
import { useWords } from "@/hooks/useWords";
import type { QueueGroup } from "@/utils/queue";

const ROWS_AT_ONCE = 50;

function Row({ check }: { check: ProviderCheck }): ReactElement {
  const { checks } = useWords();
  const isLive = check.email !== null && check.status !== "refunded";
  const isInReview = isLive && check.status !== "waiting_for_documents";
  return (
    <li className="card relative flex items-center gap-6 p-4 hover:ring-1 hover:ring-outline">
      <div className="flex min-w-0 flex-1 flex-col gap-1 [overflow-wrap:anywhere]">
        <Link
          to={isInReview ? "/checks/$checkId" : "/checks/$checkId/order"}
          params={{ checkId: check.id }}
          className="line-clamp-2 text-[15px] font-semibold after:absolute after:inset-0"
        >
          {check.tenderTitle}
        </Link>
        <span className="text-xs text-muted">
          {checks.order(check)} · <BidderAddress check={check} /> ·{" "}
          {check.authority}
        </span>
        <Deadline check={check} />
      </div>
      <div className="flex max-w-xs flex-col items-end gap-2">
        <StatusChip check={check} />
        {isLive && <Taker check={check} />}
      </div>
    </li>
  );
}

export function QueueList({ name, checks }: QueueGroup): ReactElement {
  const { queue } = useWords();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  return (
    <section aria-label={queue.groups[name]} className="flex flex-col gap-2">
      <h2 className="group-label px-1 pt-2">
        {queue.groups[name]} ({checks.length})
      </h2>
      <ul className="flex flex-col gap-2">
        {checks.slice(0, shown).map((check) => (
          <Row key={check.id} check={check} />
        ))}
      </ul>
      {checks.length > shown && (
        <Button
          variant="secondary"
          label={queue.more}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </section>
  );
}
