import {
  citationsOf,
  type DraftCitation,
  type DraftContent,
  type DraftFinding,
  NOTHING_CITED,
} from "@bidcheck/contract/desk/drafts";
import { eq } from "drizzle-orm";
import { documents } from "../documents/tables";
import type { Queries } from "../infra/database/database";
import { blanking, GAP, namesFile } from "../reports/takeOut";
import { readStored, writeStored } from "./storedDraft";

/** As in a published report, its name and quotes also leave the reviewer's own words. */
function without(
  content: DraftContent,
  isRemoved: (citation: DraftCitation) => boolean,
): DraftContent {
  const clean = (citation: DraftCitation): DraftCitation =>
    isRemoved(citation)
      ? { ...citation, ...NOTHING_CITED, documentName: GAP }
      : citation;
  function blankFor(findings: DraftFinding[]): (text: string) => string {
    const removed = findings.flatMap(citationsOf).filter(isRemoved);
    return blanking(
      removed.map(({ documentName }) => documentName),
      removed,
    );
  }

  const blankAll = blankFor(content.findings);
  return {
    summary: blankAll(content.summary),
    note: blankAll(content.note),
    findings: content.findings.map((finding) => {
      const blank = blankFor([finding]);
      return {
        ...finding,
        title: blank(finding.title),
        recommendation: blank(finding.recommendation),
        own: clean(finding.own),
        references: finding.references.map(clean),
      };
    }),
  };
}

/** A tab that was open during a removal must not bring the file's words back. */
export async function withoutRemovedFiles(
  tx: Queries,
  checkId: string,
  content: DraftContent,
): Promise<DraftContent> {
  const files = await tx
    .select({ id: documents.id, reason: documents.removalReason })
    .from(documents)
    .where(eq(documents.checkId, checkId));
  const citable = new Set(
    files.filter(({ reason }) => reason !== "provider").map(({ id }) => id),
  );
  return without(
    content,
    ({ documentId }) => documentId !== null && !citable.has(documentId),
  );
}

/** The check is locked in `tx`. */
export async function takeFileOutOfDraft(
  tx: Queries,
  key: Uint8Array,
  checkId: string,
  file: { id: string; fileName: string },
): Promise<void> {
  const stored = await readStored(tx, key, checkId);
  if (!stored) return;
  const citesIt = namesFile(file);
  await writeStored(tx, key, checkId, {
    ...stored,
    content: without(stored.content, citesIt),
    origin: without(stored.origin, citesIt),
  });
}
