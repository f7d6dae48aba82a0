import {
  type Citation,
  type Finding,
  hasExcerpt,
  type Reference,
} from "@bidcheck/contract";

/** One of a finding's citations. */
export interface Cited {
  finding: Finding;
  /** Its position among the references. The finding's own has none. */
  reference?: number;
  kind: "requirement" | "own" | "also";
  citation: Citation;
}

export function ownOf(finding: Finding): Cited {
  return { finding, kind: "own", citation: finding };
}

/** Such a finding names a document, and only its references have something to show. */
export function citesNothingItself(finding: Finding): boolean {
  const { references, quote, page, evidence, fileRemoved } = finding;
  return references.length > 0 && !(quote || page || evidence || fileRemoved);
}

/** What the tender requires, what the bid says, and then the other places. */
export function inReadingOrder(finding: Finding): Cited[] {
  const ofKind = (kind: Cited["kind"]): Cited[] =>
    finding.references.flatMap((citation, reference) =>
      citation.kind === kind ? { finding, reference, kind, citation } : [],
    );
  return [
    ...ofKind("requirement"),
    ...(citesNothingItself(finding) ? [] : [ownOf(finding)]),
    ...ofKind("also"),
  ];
}

/** Whether there is a page or an excerpt to open. */
export function hasSource({ citation: { evidence } }: Cited): boolean {
  return Boolean(evidence?.pageCount) || hasExcerpt(evidence);
}

/** The `key` of a viewer, which starts anew when the citation points elsewhere. */
export function viewerKey({ finding, reference, citation }: Cited): string {
  return `${finding.number} ${reference} ${citation.evidence?.documentId} ${citation.page}`;
}

const LIKENESSES: ((a: Reference, b: Reference) => boolean)[] = [
  (a, b) =>
    a.documentName === b.documentName &&
    a.quote === b.quote &&
    a.page === b.page,
  (a, b) => a.quote === b.quote,
  (a, b) => a.documentName === b.documentName,
];

/** What each citation of a changed finding was before. References have no ids, so the most alike are paired. */
export function earlierCitations(finding: Finding): {
  before: Map<Citation, Citation>;
  dropped: Reference[];
} {
  const { previous, references } = finding;
  const before = new Map<Citation, Citation>(previous && [[finding, previous]]);
  let dropped = previous?.references ?? [];
  for (const isAlike of LIKENESSES) {
    for (const now of references.filter((one) => !before.has(one))) {
      const was = dropped.find(
        (one) => one.kind === now.kind && isAlike(one, now),
      );
      if (was) before.set(now, was);
      dropped = dropped.filter((one) => one !== was);
    }
  }
  return { before, dropped };
}
