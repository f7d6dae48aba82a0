import { NOTHING_CITED } from "@bidcheck/contract/desk/drafts";
import { ok } from "./client";

export const aDraftFinding = (own, fields = {}) => ({
  key: "new",
  number: null,
  category: "to_check",
  title: "Termenul este prea lung",
  own: { ...NOTHING_CITED, key: "own", kind: null, ...own },
  references: [],
  recommendation: "Scurtați termenul.",
  keepTick: false,
  deleted: false,
  contested: false,
  ...fields,
});

/** Lays `change` over the content of the check's draft, and answers with the draft. */
export async function saveDraft(call, checkId, change) {
  const path = `/provider/checks/${checkId}/draft`;
  const { version, content } = await ok(call("GET", path));
  return ok(call("PUT", path, { version, content: { ...content, ...change } }));
}
