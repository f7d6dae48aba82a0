import {
  citationsOf,
  type DraftFinding,
  gapOf,
} from "@bidcheck/contract/desk/drafts";
import { Check } from "lucide-react";
import { memo, type ReactElement } from "react";
import { Chip } from "@/components/common/Chip";
import { MARK_LOOKS } from "@/constants/theme";
import { useVerdicts } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import type { LabelledFinding } from "@/utils/findingLabels";
import { describePlace } from "@/utils/passage";

interface Props extends LabelledFinding {
  isTicked?: boolean;
  /** Stands in for its place and its state. */
  remark?: string;
  onOpen(finding: DraftFinding): void;
}

export const FindingRow = memo(function FindingRow({
  finding,
  label,
  isTicked,
  remark,
  onOpen,
}: Props): ReactElement {
  const words = useWords();
  const { writing, verdicts, terms } = words;
  const all = citationsOf(finding).map(useVerdicts());
  const gap = gapOf(finding);
  return (
    <button
      type="button"
      onClick={() => onOpen(finding)}
      className="flex w-full items-start gap-2.5 rounded-xl p-2 text-left hover:bg-canvas"
    >
      <span
        className={`min-w-5 shrink-0 rounded-full px-1 text-center text-xs font-bold leading-5 ${MARK_LOOKS[finding.category].badge}`}
      >
        {label}
      </span>
      <span className="flex min-w-0 flex-col gap-0.5 [overflow-wrap:anywhere]">
        <span
          className={`line-clamp-2 ${finding.title ? "font-semibold" : "text-muted"}`}
        >
          {finding.title || finding.own.quote || writing.untitled}
        </span>
        <span className="whitespace-pre-line text-xs text-muted">
          {remark ?? describePlace(words, finding.own)}
        </span>
        {remark === undefined && (
          <span className="mt-0.5 flex flex-wrap gap-1 empty:hidden">
            {gap && <Chip tone="waiting" label={writing.gaps[gap]} />}
            {all.some((verdict) => verdict?.problem) && (
              <Chip tone="accent" label={verdicts.mismatch} />
            )}
            {all.some((verdict) => verdict?.unverified) && (
              <Chip label={verdicts.unverified} />
            )}
            {isTicked && <Chip tone="done" icon={Check} label={terms.fixed} />}
          </span>
        )}
      </span>
    </button>
  );
});
