import {
  citationsOf,
  type DraftCitation,
  type DraftContent,
  type DraftFinding,
  NOTHING_CITED,
} from "@bidcheck/contract/desk/drafts";
import { uncontestedKey } from "@bidcheck/contract/desk/mergeDrafts";
import { and, eq } from "drizzle-orm";
import { documents } from "../documents/tables";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { isCitable } from "../reports/files";
import {
  blanking,
  GAP,
  namesFile,
  namesOnlyOf,
  type RemovedFile,
} from "../reports/takeOut";
import { readStored, writeStored } from "./storedDraft";

/**
 * As in a published report, its name and quotes also leave the reviewer's own words. Those may
 * repeat what a finding cited only as it was `published`.
 */
function without(
  content: DraftContent,
  isRemoved: (citation: DraftCitation) => boolean,
  names: string[],
  published: DraftFinding[] = [],
): DraftContent {
  const clean = (citation: DraftCitation): DraftCitation =>
    isRemoved(citation)
      ? { ...citation, ...NOTHING_CITED, documentName: GAP }
      : citation;
  const blankFor = (findings: DraftFinding[]): ((text: string) => string) =>
    blanking(names, findings.flatMap(citationsOf).filter(isRemoved));
  const earlier = new Map(published.map((one) => [one.key, one]));

  const blankAll = blankFor([...content.findings, ...published]);
  return {
    summary: blankAll(content.summary),
    note: blankAll(content.note),
    findings: content.findings.map((finding) => {
      const asPublished = earlier.get(uncontestedKey(finding.key));
      const blank = blankFor([finding, asPublished ?? finding]);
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
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.checkId, checkId), isCitable));
  const citable = new Set(files.map(({ id }) => id));
  const isRemoved = ({ documentId }: DraftCitation): boolean =>
    documentId !== null && !citable.has(documentId);
  const removed = content.findings.flatMap(citationsOf).filter(isRemoved);
  const names = new Set(removed.map(({ documentName }) => documentName));
  return without(content, isRemoved, [...names]);
}

/** The check is locked in `tx`. */
export async function takeFileOutOfDraft(
  context: Context,
  tx: Queries,
  key: Uint8Array,
  checkId: string,
  file: RemovedFile,
): Promise<void> {
  const stored = await readStored(tx, key, checkId);
  if (!stored) return;
  const names = await namesOnlyOf(context, tx, key, checkId, file);
  const cleaned = (content: DraftContent): DraftContent =>
    without(content, namesFile(file), names, stored.origin.findings);
  await writeStored(tx, key, checkId, {
    ...stored,
    content: cleaned(stored.content),
    origin: cleaned(stored.origin),
  });
}
