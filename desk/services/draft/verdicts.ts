// What the server says of each citation. It is asked once for each wording.
import {
  citationsOf,
  type DraftCitation,
  type DraftContent,
  findingsToPublish,
  type Verdict,
} from "@bidcheck/contract/desk/drafts";
import { createStore, type StoreApi } from "zustand/vanilla";
import { checkCitations } from "@/api/endpoints/drafts";

const BATCH = 200;

export type VerdictOf = (citation: DraftCitation) => Verdict | undefined;

export interface Verdicts {
  store: StoreApi<{ verdictOf: VerdictOf }>;
  /** Asks for those that are missing. What fails is asked for again by the next call. */
  fill(): Promise<void>;
  /** All verdicts lapse when the check's files change. */
  setFiles(files: { id: string }[]): void;
}

function wordingOf({
  documentId,
  documentName,
  page,
  quote,
  at,
  area,
  unverified,
}: DraftCitation): string {
  return JSON.stringify([
    documentId,
    documentName,
    page,
    quote,
    at,
    area,
    unverified,
  ]);
}

export function createVerdicts(
  checkId: string,
  savedContent: () => DraftContent,
): Verdicts {
  const known = new Map<string, Verdict | undefined>();
  const snapshot = (): { verdictOf: VerdictOf } => ({
    verdictOf: (citation) => known.get(wordingOf(citation)),
  });
  const store = createStore(snapshot);
  let isAsking = false;
  let fileIds = "";

  async function fill(): Promise<void> {
    const missing = findingsToPublish(savedContent())
      .flatMap(citationsOf)
      .filter((one) => one.documentName.trim() && !known.has(wordingOf(one)))
      .slice(0, BATCH);
    if (isAsking || missing.length === 0) return;
    isAsking = true;
    const verdicts = await checkCitations(checkId, missing).catch(() => null);
    isAsking = false;
    if (!verdicts) return;
    for (const [at, citation] of missing.entries())
      known.set(wordingOf(citation), verdicts[at]);
    store.setState(snapshot);
    return fill();
  }

  function setFiles(files: { id: string }[]): void {
    const ids = files.map(({ id }) => id).join();
    if (ids !== fileIds) known.clear();
    fileIds = ids;
  }

  return { store, fill, setFiles };
}
