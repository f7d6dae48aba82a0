import type { Words } from "@bidcheck/catalogue";
import { type Citation, isMarkedByReviewer } from "@bidcheck/contract";
import { hasCode } from "@/api/errors";
import { placesOn } from "@/utils/highlight";

export function fileNameOf(words: Words, citation: Citation): string {
  return citation.fileRemoved ? words.terms.removedFile : citation.documentName;
}

/** Where in its file a citation stands. A photo needs no page to be given. */
export function placeOf(words: Words, citation: Citation): string {
  const { sheet, cell, pageCount } = citation.evidence ?? {};
  if (sheet && cell) return words.excerpt.cell({ sheet, cell });
  const page = citation.page ?? (pageCount === 1 ? 1 : null);
  return page === null ? words.report.pageless : words.report.page({ page });
}

/** Its place and its file, in one line. */
export function sourceOf(words: Words, citation: Citation): string {
  const name = fileNameOf(words, citation);
  return citation.fileRemoved ? name : `${placeOf(words, citation)} · ${name}`;
}

/** What a screen reader says of a page's picture. */
export function pictureLabel(
  { finding: text }: Words,
  citation: Citation,
  page: number,
): string {
  if (placesOn(citation, page).length === 0) return text.pagePicture({ page });
  return isMarkedByReviewer(citation)
    ? text.pagePictureArea({ page })
    : text.pagePictureMarked({ page });
}

/** Why the server has no picture of a page, where it has said so. */
export function whyNotDrawn(words: Words, error: unknown): string | undefined {
  const causes: Partial<Record<string, string>> = words.finding.notDrawn;
  return hasCode(error, "not_found")
    ? causes[error.details.detail ?? ""]
    : undefined;
}
