import { MAX_PASSAGE_LENGTH, referenceKindSchema } from "@bidcheck/contract";
import type {
  DraftCitation,
  DraftFinding,
} from "@bidcheck/contract/desk/drafts";
import { Check, Pencil, Split, X } from "lucide-react";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Select } from "@/components/common/Select";
import { TextField } from "@/components/common/TextField";
import { useCitationPlaces } from "@/hooks/useCitationPlaces";
import { useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import {
  changeCitation,
  removeCitation,
  splitOff,
} from "@/services/draft/edits";
import { describePlace } from "@/utils/passage";
import { PlaceFields } from "./PlaceFields";
import { ScanCheck } from "./ScanCheck";
import { VerdictNote } from "./VerdictNote";

export function CitationCard({
  finding,
  citation,
}: {
  finding: DraftFinding;
  citation: DraftCitation;
}): ReactElement {
  const words = useWords();
  const { writing } = words;
  const { edit } = useReview();
  const { goTo } = useCitationPlaces();
  const { kind, documentId, documentName, page, unconfirmed } = citation;
  const [isTyped, setTyped] = useState(documentId === null);
  const change = (fields: Partial<DraftCitation>): void =>
    edit(changeCitation(finding, citation.key, fields));

  return (
    <fieldset
      aria-label={writing.kinds[kind ?? "own"]}
      className="relative flex min-w-0 scroll-m-3 flex-col gap-2 rounded-xl bg-canvas p-2.5 pt-1"
    >
      <div className="-mb-2 -mr-1.5 flex h-8 items-center">
        {kind ? (
          <Select
            bare
            className="-ml-2 mr-auto"
            label={writing.kind}
            value={kind}
            options={referenceKindSchema.options.map((option) => [
              option,
              writing.kinds[option],
            ])}
            onChange={(chosen) => change({ kind: chosen })}
          />
        ) : (
          <h3 className="mr-auto text-xs font-semibold">{writing.kinds.own}</h3>
        )}
        {/* Retyping the page drops the scan's pictures, so the words are compared first. */}
        {!isTyped && !unconfirmed && (
          <IconButton
            icon={Pencil}
            label={writing.changePlace}
            onPress={() => setTyped(true)}
          />
        )}
        {(kind || documentName) && (
          <IconButton
            icon={X}
            label={writing.removeCitation}
            onPress={() => edit(removeCitation(finding, citation))}
          />
        )}
      </div>
      {!kind && !documentId && (
        <p className="text-xs text-muted">{writing.ownHint}</p>
      )}
      {isTyped ? (
        <PlaceFields citation={citation} onChange={change} />
      ) : (
        <button
          type="button"
          onClick={() => goTo(citation)}
          className="-mb-1 min-h-6 self-start rounded text-left text-xs text-progress [overflow-wrap:anywhere] hover:underline"
        >
          {describePlace(words, citation)}
        </button>
      )}
      {unconfirmed && documentId && (
        <>
          <p className="text-xs text-waiting-deep">{writing.compareWithScan}</p>
          <ScanCheck
            documentId={documentId}
            page={page ?? 1}
            read={unconfirmed}
          />
        </>
      )}
      <TextField
        label={writing.quote}
        bare={!isTyped}
        placeholder={writing.noQuote}
        lines={1}
        maxLength={MAX_PASSAGE_LENGTH}
        value={citation.quote}
        onChange={(quote) => change({ quote, unverified: false })}
      />
      {unconfirmed ? (
        <Button
          variant="small"
          icon={Check}
          label={writing.confirmScan}
          onPress={() => change({ unconfirmed: null })}
        />
      ) : (
        <VerdictNote citation={citation} onChange={change} />
      )}
      {kind === "also" && documentId && (
        <Button
          variant="small"
          icon={Split}
          label={writing.splitOff}
          onPress={() => edit(splitOff(finding, citation))}
        />
      )}
    </fieldset>
  );
}
