import type { Report } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/common/Banner";
import { useWords } from "@/hooks/useWords";
import { formatDateTime } from "@/utils/dates";

// A note may be pages long, and must not push the findings out of sight.
const OPENING = /^(?:.{0,240}(?:\s|$)|.{240})/su;

/** When the report was last corrected, with the reviewer's note. */
export function CorrectionNote({
  revisedAt,
  note,
}: Pick<Report, "revisedAt" | "note">): ReactElement | null {
  const words = useWords();
  const text = words.correction;
  const [whole, setWhole] = useState(false);
  if (!revisedAt) return null;
  const opening = note?.match(OPENING)?.[0];
  const isLong = note !== null && opening !== note;
  return (
    <Banner
      tone="progress"
      icon="edit-2"
      title={text.corrected({ when: formatDateTime(words, revisedAt) })}
      message={
        isLong && !whole ? `${opening?.trimEnd()}…` : (note ?? undefined)
      }
      action={
        isLong
          ? {
              label: whole ? text.readLess : text.readAll,
              onPress: () => setWhole(!whole),
            }
          : undefined
      }
    />
  );
}
