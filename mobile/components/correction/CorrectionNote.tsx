import type { Report } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { LongNote } from "@/components/common/LongNote";
import { useWords } from "@/hooks/useWords";
import { formatDateTime } from "@/utils/dates";

/** When the report was last corrected, with the reviewer's note. */
export function CorrectionNote({
  revisedAt,
  note,
}: Pick<Report, "revisedAt" | "note">): ReactElement | null {
  const words = useWords();
  if (!revisedAt) return null;
  return (
    <LongNote
      tone="progress"
      icon="edit-2"
      title={words.correction.corrected({
        when: formatDateTime(words, revisedAt),
      })}
      message={note ?? undefined}
    />
  );
}
