// Excerpts are the bidder's document, so they are kept with the file and never in the report.
// A file's are one extract, a line each, so that one is found without parsing the others.
import {
  type Citation,
  citationsOf,
  type Excerpt,
  hasExcerpt,
  type Report,
} from "@bidcheck/contract";
import { findCheck, found } from "../check-record/access";
import { recordReading } from "../check-record/history";
import { keepExtract, readExtract } from "../documents/extracts";
import { findPresentDocument } from "../documents/records";
import { workingCopyOf } from "../documents/storedFile";
import type { DocumentRow } from "../documents/tables";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import { notFound } from "../infra/errors";
import type { Bidder } from "../infra/http/routes";
import { shareWork } from "../infra/workers/callers";
import { readingIn } from "../reading/reading";
import { READING_VERSION } from "../reading/version";
import { readReport } from "./read";
import { findingIn } from "./storedFindings";

const EXTRACT_NAME = `excerpts, version ${READING_VERSION}`;

/** What its line starts with. */
function labelOf({ quote, at }: Citation): string {
  return `${JSON.stringify({ quote, at })}\t`;
}

/** Undefined if it has no line, and null if its quote was not found. */
function excerptIn(
  lines: Buffer,
  citation: Citation,
): Excerpt | null | undefined {
  const start = lines.indexOf(labelOf(citation));
  if (start < 0) return undefined;
  return JSON.parse(
    lines.toString(
      "utf8",
      lines.indexOf("\t", start),
      lines.indexOf("\n", start),
    ),
  );
}

/** All at once, since one costs a reading of the whole file. */
function makeAll(
  context: Context,
  file: DocumentRow,
  { findings, revision }: Report,
): Promise<Buffer> {
  return shareWork(
    context,
    `${file.id}/excerpts/${revision}`,
    async (shared) => {
      const cited = findings
        .flatMap(citationsOf)
        .filter(
          ({ evidence }) =>
            evidence?.documentId === file.id && hasExcerpt(evidence),
        );
      const labels = [...new Set(cited.map(labelOf))];
      const { country } = await findCheck(shared.db, SYSTEM, file.checkId);
      const excerpts = await readingIn(shared.workers).makeExcerpts(
        workingCopyOf(shared, file),
        labels.map((label) => JSON.parse(label)),
        country,
      );
      const lines = labels
        .map((label, at) => `${label}${JSON.stringify(excerpts[at] ?? null)}\n`)
        .join("");
      await keepExtract(shared, file, EXTRACT_NAME, lines);
      return Buffer.from(lines);
    },
  );
}

export async function readExcerpt(
  context: Context,
  bidder: Bidder,
  { id, findingId }: { id: string; findingId: string },
  { revision, reference }: { revision?: number; reference?: number },
): Promise<Excerpt> {
  const { json } = await readReport(context, bidder.emailHash, id);
  const finding = json && findingIn(json, findingId);
  if (!finding || finding.revision !== (revision ?? finding.revision))
    throw notFound();
  const citation =
    reference === undefined ? finding : finding.references[reference];
  if (!citation?.evidence || !hasExcerpt(citation.evidence)) throw notFound();
  const { documentId } = citation.evidence;
  const file = await findPresentDocument(context, bidder, documentId);
  const deed = { actor: bidder, checkId: file.checkId, documentId };
  await recordReading(context, { ...deed, action: "document_read" });

  const kept = await readExtract(context, file, EXTRACT_NAME);
  let excerpt = kept ? excerptIn(kept, citation) : undefined;
  if (excerpt === undefined) {
    const made = await makeAll(context, file, JSON.parse(String(json)));
    excerpt = excerptIn(made, citation);
  }
  return found([excerpt ?? undefined]);
}
