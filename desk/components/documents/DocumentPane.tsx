import type { UploadedDocument } from "@bidcheck/contract";
import { ACCEPTED_TYPES } from "@bidcheck/contract";
import { citationsOf } from "@bidcheck/contract/desk/drafts";
import { FileWarning, X } from "lucide-react";
import {
  memo,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
} from "react";
import { Chip } from "@/components/common/Chip";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { DocxView } from "@/components/office/DocxView";
import { XlsxView } from "@/components/office/XlsxView";
import { useCitationPlaces } from "@/hooks/useCitationPlaces";
import {
  useDraft,
  useFindings,
  useReview,
  useVerdicts,
} from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { openFinding } from "@/services/draft/edits";
import type { Passage } from "@/utils/passage";
import { PageView } from "./PageView";
import type { DocumentViewProps, Mark } from "./viewProps";

type FindingMark = Mark & { findingKey: string };

function useMarks(documentId: string): FindingMark[] {
  // Deferred, so that typing never waits for a document.
  const findings = useDeferredValue(useFindings());
  const openKey = useDeferredValue(useDraft((state) => state.openKey));
  const { passageOf } = useCitationPlaces();
  const verdictOf = useVerdicts();
  return useMemo(
    () =>
      findings.flatMap(({ finding, label }) =>
        citationsOf(finding)
          .filter((citation) => citation.documentId === documentId)
          .flatMap((citation) => {
            const passage = passageOf(citation);
            const mark = {
              key: `${finding.key}/${citation.key}`,
              findingKey: finding.key,
              label,
              category: finding.category,
              active: finding.key === openKey,
              passage,
              boxes: passage.boxes ?? [],
            };
            const boxes = verdictOf(citation)?.evidence?.nextPageBoxes ?? [];
            const page = (passage.page ?? 1) + 1;
            return boxes.length > 0
              ? [mark, { ...mark, boxes, passage: { ...passage, page } }]
              : mark;
          }),
      ),
    [findings, openKey, passageOf, verdictOf, documentId],
  );
}

interface Props {
  file: UploadedDocument;
  target: Passage | null;
  onClose?(): void;
}

export function DocumentPane(props: Props): ReactElement {
  return <MarkedDocument {...props} marks={useMarks(props.file.id)} />;
}

const MarkedDocument = memo(function MarkedDocument({
  file,
  target,
  marks,
  onClose,
}: Props & { marks: FindingMark[] }): ReactElement {
  const { reading, finding } = useWords();
  const { select, edit } = useReview();
  const view: DocumentViewProps = {
    documentId: file.id,
    marks,
    target,
    onSelect: (passage) => select(file, passage),
    onOpenMark: (key) =>
      edit(
        openFinding(marks.find((mark) => mark.key === key)?.findingKey ?? null),
      ),
  };

  const heading = (tools?: ReactNode): ReactElement => (
    <div className="flex h-11 shrink-0 items-center border-b pl-3 pr-1.5">
      <Chip
        label={reading.roles[file.role]}
        tone={file.role === "tender" ? "progress" : "neutral"}
      />
      <h2 title={file.fileName} className="mx-2 flex-1 truncate font-semibold">
        {file.fileName}
      </h2>
      {tools}
      {onClose && (
        <IconButton
          icon={X}
          label={reading.closeFile({ name: file.fileName })}
          onPress={onClose}
        />
      )}
    </div>
  );

  function withoutPages(): ReactElement {
    if (file.problem)
      return (
        <EmptyState
          icon={FileWarning}
          title={reading.problems[file.problem]}
          hint={reading.typeInstead}
        />
      );
    if (file.mimeType === ACCEPTED_TYPES.docx) return <DocxView {...view} />;
    if (file.mimeType === ACCEPTED_TYPES.xlsx) return <XlsxView {...view} />;
    return (
      <EmptyState
        icon={FileWarning}
        title={finding.noPages}
        hint={reading.typeInstead}
      />
    );
  }

  return (
    <section
      aria-label={file.fileName}
      className="card flex min-h-0 min-w-0 flex-col overflow-hidden"
    >
      {file.pageCount > 0 ? (
        <PageView {...view} pageCount={file.pageCount} heading={heading} />
      ) : (
        <>
          {heading()}
          {withoutPages()}
        </>
      )}
    </section>
  );
});
