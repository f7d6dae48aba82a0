// Which file a citation names, and when two citations are the same.
import {
  ACCEPTED_TYPES,
  type Citation,
  foldText,
  type QuoteProblem,
  type RemovalReason,
} from "@bidcheck/contract";
import type { NewCitation } from "../provider-api/schemas";

export interface CitableFile {
  id: string;
  fileName: string;
  removalReason: RemovalReason | null;
}

type Named<File> = { file: File } | { problem: QuoteProblem["reason"] } | null;

const ENDING = new RegExp(
  `\\.(?:${Object.keys(ACCEPTED_TYPES).join("|")}|p7[sm])$`,
);

function exactName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

/** Without its stroke, đ is typed as dj or as d. */
function looseName(name: string): string {
  return foldText(name).trim().replaceAll("dj", "d");
}

/** "caiet.pdf.p7s", "caiet.pdf" and "caiet". */
function withFewerEndings(name: string): string[] {
  const shorter = name.replace(ENDING, "");
  return shorter === name ? [name] : [name, ...withFewerEndings(shorter)];
}

export function isSameName(a: string, b: string): boolean {
  return exactName(a) === exactName(b);
}

/** A spreadsheet may change spacing and line ends by itself, and that must cost no tick. */
export function isSameText(a: string | null, b: string | null): boolean {
  const plain = (text: string | null): string | undefined =>
    text?.normalize().replace(/\s+/g, " ").trim();
  return a === b || plain(a) === plain(b);
}

export function isSamePassage(draft: NewCitation, earlier: Citation): boolean {
  const sameDocument = draft.documentId
    ? draft.documentId === earlier.evidence?.documentId
    : isSameName(draft.documentName, earlier.documentName);
  return (
    sameDocument &&
    draft.page === earlier.page &&
    isSameText(draft.quote, earlier.quote)
  );
}

/** What the provider would send to get this citation again. */
export function asSent(citation: Citation): NewCitation {
  const { documentName, page, quote, at, area, evidence } = citation;
  const documentId = evidence?.documentId;
  return { documentName, page, quote, at, area, documentId };
}

function groupedBy<File>(
  files: File[],
  namesOf: (file: File) => string[],
): Map<string, File[]> {
  const groups = new Map<string, File[]>();
  for (const file of files)
    for (const name of namesOf(file))
      groups.set(name, [...(groups.get(name) ?? []), file]);
  return groups;
}

/** Which of a check's files a citation names. Null where it names none and needs none. */
export function citationsAmong<File extends CitableFile>(
  all: File[],
): (citation: NewCitation) => Named<File> {
  const files = all.filter((file) => file.removalReason !== "provider");
  const byId = new Map(files.map((file) => [file.id, file]));
  const exactly = groupedBy(files, (file) => [exactName(file.fileName)]);
  const loosely = groupedBy(files, (file) =>
    withFewerEndings(looseName(file.fileName)),
  );

  return ({ documentId, documentName, quote, unverified, area }) => {
    if (documentId) {
      const file = byId.get(documentId);
      return file ? { file } : { problem: "unknown_document" };
    }
    const named =
      exactly.get(exactName(documentName)) ??
      loosely.get(looseName(documentName)) ??
      [];
    // A file that was deleted and sent again is not ambiguous.
    const present = named.filter(({ removalReason }) => !removalReason);
    const [file, another] = present.length > 0 ? present : named.slice(-1);
    if (file && !another) return { file };
    const isChecked = files.length > 0 && quote !== null && !unverified;
    if (!isChecked && !area) return null;
    return { problem: file ? "ambiguous_document" : "unknown_document" };
  };
}
