// What a report says besides its findings. It may quote the bid, so it is sealed under the check's key.
import type { Report } from "@bidcheck/contract";
import { seal, unseal } from "../infra/crypto/cipher";
import type { CorrectionOutcome } from "../provider-api/schemas";
import type { StoredFinding } from "./storedFindings";

export type Preface = Pick<
  Report,
  "summary" | "reviewer" | "revision" | "revisedAt" | "note" | "withdrawn"
>;

export interface Revision extends Preface {
  findings: StoredFinding[];
}

export const EMPTY_PREFACE: Preface = {
  summary: null,
  reviewer: null,
  revision: 1,
  revisedAt: null,
  note: null,
  withdrawn: [],
};

/** Tells a retry from another reviewer's correction, and gives it the first answer again. */
export interface Receipt {
  requestHash: string;
  outcome: CorrectionOutcome;
}

interface SealedPart<Value> {
  seal(key: Uint8Array, reportId: string, value: Value): Uint8Array;
  open(key: Uint8Array, reportId: string, sealed: Uint8Array): Value;
}

/** `complete` adds the fields that an earlier release did not store. */
function sealedPart<Value>(
  name: string,
  complete: (stored: Value) => Value,
): SealedPart<Value> {
  return {
    seal: (key, reportId, value) =>
      seal(key, `${reportId}/${name}`, JSON.stringify(value)),
    open: (key, reportId, sealed) =>
      complete(JSON.parse(String(unseal(key, `${reportId}/${name}`, sealed)))),
  };
}

export const storedPreface = sealedPart<Preface>("correction", (stored) => ({
  ...EMPTY_PREFACE,
  ...stored,
}));

export function openPreface(
  key: Uint8Array,
  reportId: string,
  sealed: Uint8Array | null,
): Preface {
  return sealed ? storedPreface.open(key, reportId, sealed) : EMPTY_PREFACE;
}

export const storedReceipt = sealedPart<Receipt>("receipt", (stored) => {
  for (const quote of stored.outcome.unverified) {
    quote.reference ??= null;
    quote.closest ??= null;
  }
  return stored;
});
