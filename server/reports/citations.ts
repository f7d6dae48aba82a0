import type { QuoteProblem } from "@bidcheck/contract";
import type { NewFinding } from "../provider-api/schemas";

export interface CitableFile {
  id: string;
  name: string;
  removed: boolean;
}

type Citation<File> =
  { file: File } | { problem: QuoteProblem["reason"] } | null;

/** What the reviewer wrote, without what is said about it. */
export function wordingOf(finding: NewFinding): NewFinding {
  const { category, title, documentName, page, quote, recommendation } =
    finding;
  return { category, title, documentName, page, quote, recommendation };
}

function comparable(name: string): string {
  return name.trim().normalize().toLowerCase();
}

export function isSameName(a: string, b: string): boolean {
  return comparable(a) === comparable(b);
}

/** Which of a check's files a finding cites. Null where it cites none and needs none. */
export function citationsAmong<File extends CitableFile>(
  files: File[],
): (finding: NewFinding) => Citation<File> {
  const byId = new Map(files.map((file) => [file.id, file]));
  const byName = new Map<string, File[]>();
  for (const file of files) {
    const name = comparable(file.name);
    byName.set(name, [...(byName.get(name) ?? []), file]);
  }

  return ({ documentId, documentName, quote, unverified }) => {
    if (documentId) {
      const file = byId.get(documentId);
      return file ? { file } : { problem: "unknown_document" };
    }
    const named = byName.get(comparable(documentName)) ?? [];
    // A file that was deleted and sent again is not ambiguous.
    const present = named.filter(({ removed }) => !removed);
    const [file, another] = present.length > 0 ? present : named.slice(-1);
    if (file && !another) return { file };
    if (files.length === 0 || quote === null || unverified) return null;
    return { problem: file ? "ambiguous_document" : "unknown_document" };
  };
}
