import { MAX_TITLE_LENGTH } from "@bidcheck/contract";
import type { DraftCitation } from "@bidcheck/contract/desk/drafts";
import type { ReactElement } from "react";
import { Select } from "@/components/common/Select";
import { TextField } from "@/components/common/TextField";
import { useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";

/** What a selection gave holds only for its own file and page. */
const UNPLACED = { at: null, area: null, unconfirmed: null, unverified: false };

interface Props {
  citation: DraftCitation;
  onChange(fields: Partial<DraftCitation>): void;
}

/** A citation's file and page, for typing them. */
export function PlaceFields({ citation, onChange }: Props): ReactElement {
  const { writing, finding } = useWords();
  const { files } = useReview();
  const file = files.find(({ id }) => id === citation.documentId);

  function chooseFile(chosenId: string): void {
    const chosen = files.find(({ id }) => id === chosenId);
    onChange({
      ...UNPLACED,
      documentId: chosen?.id ?? null,
      documentName: chosen?.fileName ?? "",
      page: chosen?.pageCount ? citation.page : null,
    });
  }

  return (
    <div className="grid grid-cols-[1fr_auto] gap-y-2">
      <Select
        label={writing.file}
        value={file?.id ?? ""}
        options={[
          ["", writing.notAmongFiles],
          ...files.map(({ id, fileName }): [string, string] => [id, fileName]),
        ]}
        onChange={chooseFile}
      />
      {file?.pageCount !== 0 && (
        <TextField
          label={finding.pageTitle}
          inputMode="numeric"
          maxLength={5}
          className="ml-2 w-16"
          value={`${citation.page ?? ""}`}
          onChange={(typed) =>
            onChange({
              ...UNPLACED,
              page: Number(typed.replace(/\D/g, "")) || null,
            })
          }
        />
      )}
      {!file && (
        <TextField
          label={writing.documentName}
          placeholder={writing.documentNameExample}
          maxLength={MAX_TITLE_LENGTH}
          className="col-span-2"
          value={citation.documentName}
          onChange={(documentName) =>
            onChange({ ...UNPLACED, documentName, documentId: null })
          }
        />
      )}
    </div>
  );
}
