import { type Report, reportSchema } from "@bidcheck/contract";
import {
  type Draft,
  type DraftCitation,
  type DraftContent,
  draftSchema,
  draftVersionSchema,
  type Preview,
  previewSchema,
  type Verdict,
  verdictListSchema,
} from "@bidcheck/contract/desk/drafts";
import { call, PATIENT } from "@/api/client";

const pathOf = (checkId: string): string =>
  `provider/checks/${encodeURIComponent(checkId)}/draft`;

export function getDraft(checkId: string): Promise<Draft> {
  return call(draftSchema, pathOf(checkId));
}

export async function getDraftVersion(checkId: string): Promise<string> {
  return (await call(draftVersionSchema, `${pathOf(checkId)}/version`)).version;
}

export function putDraft(
  checkId: string,
  version: string,
  content: DraftContent,
): Promise<Draft> {
  return call(draftSchema, pathOf(checkId), {
    method: "put",
    json: { version, content },
  });
}

export async function checkCitations(
  checkId: string,
  citations: DraftCitation[],
): Promise<Verdict[]> {
  const answer = await call(verdictListSchema, `${pathOf(checkId)}/citations`, {
    ...PATIENT,
    method: "post",
    json: { citations },
  });
  return answer.verdicts;
}

export function previewDraft(
  checkId: string,
  version: string,
  signal: AbortSignal,
): Promise<Preview> {
  return call(previewSchema, `${pathOf(checkId)}/preview`, {
    ...PATIENT,
    method: "post",
    json: { version },
    signal,
  });
}

export function endDraft(
  checkId: string,
  version: string,
  how: "publish" | "discard",
): Promise<Draft> {
  return call(draftSchema, `${pathOf(checkId)}/${how}`, {
    ...PATIENT,
    method: "post",
    json: { version },
  });
}

export function getReport(checkId: string): Promise<Report> {
  return call(reportSchema, `provider/checks/${checkId}/report`);
}
