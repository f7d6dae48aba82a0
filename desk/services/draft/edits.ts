// What a reviewer can do to a draft. Each gives the draft's next state.
import {
  type Category,
  MAX_REFERENCES,
  type UploadedDocument,
} from "@bidcheck/contract";
import {
  type DraftCitation,
  type DraftFinding,
  NOTHING_CITED,
} from "@bidcheck/contract/desk/drafts";
import { newKey } from "@/utils/newKey";
import type { Passage } from "@/utils/passage";
import type { DraftState } from "./sync";

type Editable = Pick<DraftState, "content" | "openKey">;
export type Edit = (state: Editable) => Editable;

export function openFindingOf({
  content,
  openKey,
}: Editable): DraftFinding | undefined {
  return content.findings.find(
    ({ key, deleted }) => key === openKey && !deleted,
  );
}

export function blankCitation(
  kind: DraftCitation["kind"] = null,
): DraftCitation {
  return { ...NOTHING_CITED, key: newKey(), kind };
}

export function citationOf(
  file: UploadedDocument,
  passage: Passage,
): DraftCitation {
  return {
    ...blankCitation(file.role === "tender" ? "requirement" : "also"),
    documentId: file.id,
    documentName: file.fileName,
    page: passage.page,
    quote: passage.quote ?? "",
    at: passage.at ?? null,
    area: passage.area ?? null,
    unconfirmed: passage.recognised ?? null,
  };
}

function withFindings(
  change: (findings: DraftFinding[]) => DraftFinding[],
): Edit {
  return ({ content, openKey }) => ({
    content: { ...content, findings: change(content.findings) },
    openKey,
  });
}

export function setText(field: "summary" | "note", text: string): Edit {
  return ({ content, openKey }) => ({
    content: { ...content, [field]: text },
    openKey,
  });
}

export function openFinding(openKey: string | null): Edit {
  return ({ content }) => ({ content, openKey });
}

function isBlank({
  title,
  recommendation,
  own,
  references,
}: DraftFinding): boolean {
  return !(
    title ||
    recommendation ||
    own.documentName ||
    own.quote ||
    references.length
  );
}

/** A finding with nothing in it is dropped. */
export const closeFinding: Edit = ({ content, openKey }) => {
  const findings = content.findings.filter(
    (one) => one.key !== openKey || !isBlank(one),
  );
  return {
    content:
      findings.length < content.findings.length
        ? { ...content, findings }
        : content,
    openKey: null,
  };
};

export function changeFinding(
  key: string,
  fields: Partial<DraftFinding>,
): Edit {
  return withFindings((findings) =>
    findings.map((one) => (one.key === key ? { ...one, ...fields } : one)),
  );
}

export function changeCitation(
  finding: DraftFinding,
  key: string,
  fields: Partial<DraftCitation>,
): Edit {
  const change = (one: DraftCitation): DraftCitation =>
    one.key === key ? { ...one, ...fields } : one;
  return changeFinding(finding.key, {
    own: change(finding.own),
    references: finding.references.map(change),
  });
}

export function removeCitation(
  { key, own, references }: DraftFinding,
  removed: DraftCitation,
): Edit {
  return changeFinding(key, {
    own: own === removed ? blankCitation() : own,
    references: references.filter((one) => one !== removed),
  });
}

/** A requirement is always a reference. Words of the bid are the finding's own, unless it has some. */
function withCitation(
  finding: DraftFinding,
  citation: DraftCitation,
): DraftFinding {
  const { own, references } = finding;
  const isFree =
    !own.quote && !own.area && (own.documentId !== null || !own.documentName);
  return citation.kind !== "requirement" && isFree
    ? { ...finding, own: { ...citation, kind: null } }
    : { ...finding, references: [...references, citation] };
}

export function startFinding(citation?: DraftCitation): Edit {
  const blank: DraftFinding = {
    key: newKey(),
    number: null,
    category: "rejection_risk",
    title: "",
    own: blankCitation(),
    references: [],
    recommendation: "",
    keepTick: false,
    deleted: false,
    contested: false,
  };
  const add = withFindings((findings) => [
    ...findings,
    citation ? withCitation(blank, citation) : blank,
  ]);
  return (state) => ({ ...add(state), openKey: blank.key });
}

/** Adds it to the open finding, or else starts one with it. */
export function cite(citation: DraftCitation): Edit {
  return (state) => {
    const open = openFindingOf(state);
    const extended = open && withCitation(open, citation);
    const fits = extended && extended.references.length <= MAX_REFERENCES;
    return (
      fits ? changeFinding(extended.key, extended) : startFinding(citation)
    )(state);
  };
}

export function splitOff(
  finding: DraftFinding,
  reference: DraftCitation,
): Edit {
  return (state) =>
    startFinding(reference)(removeCitation(finding, reference)(state));
}

/** Into the place of another finding, or else to the end of the category. */
export function moveFinding(
  key: string,
  category: Category,
  placeOf?: string,
): Edit {
  return withFindings((findings) => {
    const moved = findings.find((one) => one.key === key);
    if (!moved) return findings;
    const place = findings.findIndex((one) => one.key === placeOf);
    return findings
      .filter((one) => one !== moved)
      .toSpliced(place < 0 ? findings.length : place, 0, {
        ...moved,
        category,
      });
  });
}
