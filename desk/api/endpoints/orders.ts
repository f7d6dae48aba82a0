import type { DocumentRole } from "@bidcheck/contract";
import {
  type ProviderCheck,
  providerCheckSchema,
} from "@bidcheck/contract/desk/checks";
import {
  type FileRemoval,
  fileRemovalSchema,
} from "@bidcheck/contract/desk/fileRemoval";
import {
  type HistoryEntry,
  historyPageSchema,
} from "@bidcheck/contract/desk/history";
import { timeReadingSchema } from "@bidcheck/contract/desk/staff";
import { call, PATIENT, send } from "@/api/client";
import { Refusal } from "@/api/errors";
import { getCheck } from "./checks";

export const TENDER_FIELDS = ["tenderTitle", "authority", "tenderRef"] as const;
export const TIME_FIELDS = [
  "submissionDeadline",
  "estimatedReadyAt",
  "retainUntil",
] as const;
export type TimeFieldName = (typeof TIME_FIELDS)[number];

/** As typed. */
export type OrderFields = Record<
  | "orderRef"
  | "email"
  | "country"
  | (typeof TENDER_FIELDS)[number]
  | TimeFieldName,
  string
>;

export async function readTime(
  field: TimeFieldName,
  text: string,
  country: string,
): Promise<string> {
  const searchParams = { field, text, country };
  return (await call(timeReadingSchema, "provider/time", { searchParams }))
    .time;
}

function bodyOf(fields: [name: string, text: string][]): object {
  return Object.fromEntries(
    fields.map(([name, text]) => [name, text.trim() || null]),
  );
}

export async function createOrder(typed: OrderFields): Promise<ProviderCheck> {
  const response = await send("provider/checks", {
    method: "post",
    json: bodyOf(Object.entries(typed)),
  });
  const check = providerCheckSchema.parse(await response.json());
  // A known reference answers with the earlier order, which is ours only if this was a second try.
  const isOurs =
    response.status === 201 ||
    (TENDER_FIELDS.every((name) => check[name] === typed[name].trim()) &&
      check.submissionDeadline ===
        (await readTime(
          "submissionDeadline",
          typed.submissionDeadline,
          typed.country,
        )));
  if (!isOurs) throw new Refusal({ code: "order_exists", message: "" });
  return check;
}

/** Sends only what was changed, so that a colleague's change to another field stays. */
export function editOrder(
  id: string,
  before: OrderFields,
  typed: OrderFields,
): Promise<ProviderCheck> {
  const rezoned: readonly string[] =
    typed.country === before.country ? [] : TIME_FIELDS;
  const changed = Object.entries(typed).filter(
    ([name, text]) =>
      text !== before[name as keyof OrderFields] || rezoned.includes(name),
  );
  return call(providerCheckSchema, `provider/checks/${id}`, {
    method: "patch",
    json: bodyOf(changed),
  });
}

export function actOnCheck(
  id: string,
  action: "take" | "release" | "refund",
): Promise<unknown> {
  return send(`provider/checks/${id}/${action}`, { method: "post" });
}

export function eraseCheck(id: string): Promise<unknown> {
  return send(`provider/checks/${id}`, { method: "delete" });
}

/** Looks first, so that a second try after a lost reply does not ask the bidder twice. */
export async function requestDocument(
  id: string,
  json: { label: string; note: string },
): Promise<void> {
  const isThere = (await getCheck(id)).documentRequests.some(
    ({ open, label, note }) =>
      open && label === json.label && note === json.note,
  );
  if (!isThere)
    await send(`provider/checks/${id}/requests`, { method: "post", json });
}

export function closeRequest(id: string, requestId: string): Promise<unknown> {
  return send(`provider/checks/${id}/requests/${requestId}`, {
    method: "delete",
  });
}

export interface Attachment {
  /** With the same key, a file whose answer was lost is not attached twice. */
  key: string;
  checkId: string;
  role: DocumentRole;
  file: File;
}

export function attachFile({
  key,
  checkId,
  role,
  file,
}: Attachment): Promise<unknown> {
  const body = new FormData();
  body.append("role", role);
  body.append("fileName", file.name);
  body.append("file", file);
  return send(`provider/checks/${checkId}/documents`, {
    method: "post",
    headers: { "idempotency-key": key },
    timeout: false,
    body,
  });
}

export function setRole(id: string, role: DocumentRole): Promise<unknown> {
  return send(`provider/documents/${id}`, { method: "patch", json: { role } });
}

export async function downloadFile(id: string): Promise<Blob> {
  return (await send(`provider/documents/${id}`, PATIENT)).blob();
}

export function removeFile(id: string, dryRun = false): Promise<FileRemoval> {
  return call(fileRemovalSchema, `provider/documents/${id}`, {
    method: "delete",
    searchParams: { dryRun },
  });
}

export async function listHistory(
  id: string,
  after?: string,
): Promise<HistoryEntry[]> {
  const { entries, next } = await call(
    historyPageSchema,
    `provider/checks/${id}/history`,
    { searchParams: { after } },
  );
  return next ? entries.concat(await listHistory(id, next)) : entries;
}
