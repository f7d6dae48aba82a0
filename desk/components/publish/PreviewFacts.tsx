import { categorySchema, PDF_TYPE } from "@bidcheck/contract";
import type { DraftFinding, Preview } from "@bidcheck/contract/desk/drafts";
import { type ReactElement, useMemo } from "react";
import { Notice } from "@/components/common/Notice";
import { CATEGORY_LOOKS, TONES } from "@/constants/theme";
import { useReport } from "@/hooks/queries/useReport";
import { useObjectUrl } from "@/hooks/useObjectUrl";
import { useDraft, useFindings, useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { describeChange } from "@/utils/describeChange";
import { type LabelledFinding, withRemarks } from "@/utils/findingLabels";
import { Group, Remarks } from "./Remarks";

interface Props {
  preview: Preview;
  onOpen(finding: DraftFinding): void;
}

function Counts(): ReactElement {
  const { terms } = useWords();
  const findings = useFindings();
  return (
    <div className="grid grid-cols-3 gap-2">
      {categorySchema.options.map((category) => {
        const count = findings.filter(
          ({ finding }) => finding.category === category,
        ).length;
        const { icon: Icon, tone } = CATEGORY_LOOKS[category];
        return (
          <p
            key={category}
            className={`rounded-2xl p-3 text-xs font-semibold ${TONES[count ? tone : "neutral"]}`}
          >
            <span className="flex items-center justify-between text-2xl font-bold">
              {count} <Icon size={18} />
            </span>
            {terms.categories[category].name}
          </p>
        );
      })}
    </div>
  );
}

function Changes({
  preview: { changes, ticksLost, reworded, pdfDropped },
  onOpen,
}: Props): ReactElement {
  const words = useWords();
  const { publishing, report, writing } = words;
  const published = useReport(useReview().check)?.findings ?? [];
  const findings = useFindings();
  const note = useDraft(({ content }) => content.note.trim());
  const among = (numbers: (number | null)[] = []): LabelledFinding[] =>
    findings.filter(({ finding }) => numbers.includes(finding.number));
  return (
    <>
      {note && <Notice title={writing.texts.note.label}>{note}</Notice>}
      {pdfDropped && <Notice tone="waiting" title={publishing.pdfDropped} />}
      <Remarks
        title={publishing.ticksLost}
        rows={among(ticksLost)}
        onOpen={onOpen}
      />
      <Remarks title={publishing.added} rows={among([null])} onOpen={onOpen} />
      <Remarks
        title={publishing.changed}
        rows={among(reworded).map((row) => ({
          ...row,
          remark: describeChange(words, row.finding, published),
        }))}
        onOpen={onOpen}
      />
      <Group
        title={publishing.withdrawn}
        items={published
          .filter(({ number }) => changes?.withdrawn.includes(number))
          .map(report.numbered)}
      />
    </>
  );
}

/** All that a reviewer should know before publishing, beside the PDF that the bidder would get. */
export function PreviewFacts({ preview, onOpen }: Props): ReactElement {
  const words = useWords();
  const { publishing, verdicts, writing } = words;
  const { files } = useReview();
  const summary = useDraft(({ content }) => content.summary.trim());
  const { draftPdf = "", unverified, opened } = preview;
  const pdf = useMemo(
    () =>
      new Blob(
        [Uint8Array.from(atob(draftPdf), (byte) => byte.charCodeAt(0))],
        { type: PDF_TYPE },
      ),
    [draftPdf],
  );
  const url = useObjectUrl(pdf);
  return (
    <div className="flex min-h-0 flex-1 gap-3">
      <div
        // biome-ignore lint/a11y/noNoninteractiveTabindex: it scrolls, and may hold nothing else that takes the focus
        tabIndex={0}
        className="flex w-[28rem] shrink-0 flex-col gap-4 overflow-y-auto px-2"
      >
        <Counts />
        <div>
          <h3 className="group-label pb-1">{writing.texts.summary.label}</h3>
          <p
            className={`whitespace-pre-line [overflow-wrap:anywhere] ${summary ? "" : "text-muted"}`}
          >
            {summary || publishing.noSummary}
          </p>
        </div>
        {preview.changes && <Changes preview={preview} onOpen={onOpen} />}
        {unverified.length === 0 && preview.verified > 0 && (
          <Notice tone="done" title={publishing.allFound} />
        )}
        <Remarks
          title={publishing.unverified}
          rows={withRemarks(words, useFindings(), unverified, verdicts.reasons)}
          onOpen={onOpen}
        />
        <Group
          title={publishing.unopened}
          items={files
            .filter(({ id }) => !opened.includes(id))
            .map(({ fileName }) => fileName)}
        />
      </div>
      {url && (
        <iframe
          title={publishing.pdf}
          src={`${url}#navpanes=0&view=FitH`}
          className="min-w-0 flex-1 rounded-2xl border bg-hairline"
        />
      )}
    </div>
  );
}
