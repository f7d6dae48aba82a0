import { type Check, isOver, timeLeft } from "@bidcheck/contract";
import type { ProviderCheck } from "@bidcheck/contract/desk/checks";
import { Clock } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { Chip } from "@/components/common/Chip";
import { STATUS_TONES } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { formatTenderTime } from "@/utils/dates";

export function StatusChip({
  check: { status },
}: {
  check: Check;
}): ReactElement {
  return (
    <Chip
      label={useWords().checks.status[status]}
      tone={STATUS_TONES[status]}
    />
  );
}

export function Deadline({ check }: { check: Check }): ReactElement {
  const words = useWords();
  const { daysLeft, dueToday: today, deadlinePassed: passed } = words.common;
  const left = timeLeft(check, Date.now());
  const isUrgent = left.urgent && !isOver(check, Date.now());
  return (
    <span className="inline-flex items-center gap-1.5 text-xs text-muted">
      <Clock size={12} />
      <b
        className={`font-semibold ${isUrgent ? "text-accent-deep" : "text-ink"}`}
      >
        {left.kind === "days"
          ? daysLeft({ count: left.days })
          : { today, passed }[left.kind]}
      </b>
      {formatTenderTime(words, check.country, check.submissionDeadline)}
    </span>
  );
}

export function BidderAddress({ check }: { check: ProviderCheck }): ReactNode {
  const { queue } = useWords();
  return (
    check.email ??
    (check.addressNeeded ? queue.addressNeeded : queue.onlyRecord)
  );
}
