import type { DraftCitation } from "@bidcheck/contract/desk/drafts";
import { Check, SquareDashed } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { Spinner } from "@/components/common/Spinner";
import { useVerdicts } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";

const MAX_PAGES_OFFERED = 4;

interface Props {
  citation: DraftCitation;
  onChange(fields: Partial<DraftCitation>): void;
}

function caption(icon: ReactNode, text: string): ReactElement {
  return (
    <p role="status" className="flex items-center gap-1.5 text-xs text-muted">
      {icon}
      {text}
    </p>
  );
}

/** What the server made of a citation, and the ways to mend it. */
export function VerdictNote({ citation, onChange }: Props): ReactNode {
  const { verdicts } = useWords();
  const verdict = useVerdicts()(citation);
  if (!citation.documentName.trim()) return null;
  if (!verdict)
    return citation.quote && caption(<Spinner size={14} />, verdicts.checking);

  const { evidence, problem, unverified, foundOnPages } = verdict;
  // On a scan, the closest text is the misreading that the reviewer has just mended.
  const closest =
    citation.area && unverified !== "incomplete" ? null : verdict.closest;
  const reason = problem
    ? verdicts.problems[problem]
    : unverified && verdicts.reasons[unverified];
  if (evidence?.verified)
    return caption(<Check size={14} className="text-done" />, verdicts.found);
  if (!reason)
    return citation.area && caption(<SquareDashed size={14} />, verdicts.area);

  const offer = (
    label: string,
    fields: Partial<DraftCitation>,
  ): ReactElement => (
    <Button
      key={label}
      variant="small"
      label={label}
      onPress={() => onChange(fields)}
    />
  );
  return (
    <Notice tone={problem ? "accent" : "waiting"} title={reason}>
      {!problem && (
        <p>{citation.area ? verdicts.staysAsArea : verdicts.bidderIsTold}</p>
      )}
      {closest && <p className="text-ink">{verdicts.closest(closest)}</p>}
      <div className="flex flex-wrap gap-1.5 empty:hidden">
        {closest &&
          offer(verdicts.takeClosest, {
            quote: closest.text,
            ...(closest.page !== citation.page && {
              page: closest.page,
              at: null,
              area: null,
            }),
          })}
        {foundOnPages
          .slice(0, MAX_PAGES_OFFERED)
          .map((page) =>
            offer(verdicts.takePage({ page }), { page, at: null, area: null }),
          )}
        {problem &&
          citation.quote &&
          !citation.unverified &&
          offer(verdicts.keepUnverified, { unverified: true })}
        {citation.unverified &&
          citation.documentId &&
          offer(verdicts.checkAgain, { unverified: false })}
      </div>
    </Notice>
  );
}
