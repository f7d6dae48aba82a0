// What a report keeps of its last correction. It quotes the bid, so it is sealed under the check's key.
import type { Report } from "@bidcheck/contract";
import { seal, unseal } from "../infra/crypto/cipher";
import type { CorrectionOutcome } from "../provider-api/schemas";

/** The fields of a report that only a correction sets. */
export type Correction = Pick<
  Report,
  "revision" | "revisedAt" | "note" | "withdrawn" | "summary" | "reviewer"
>;

export const UNCORRECTED: Correction = {
  revision: 1,
  revisedAt: null,
  note: null,
  withdrawn: [],
  summary: null,
  reviewer: null,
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

function sealedPart<Value>(name: string): SealedPart<Value> {
  return {
    seal: (key, reportId, value) =>
      seal(key, `${reportId}/${name}`, JSON.stringify(value)),
    open: (key, reportId, sealed) =>
      JSON.parse(String(unseal(key, `${reportId}/${name}`, sealed))),
  };
}

export const storedCorrection = sealedPart<Correction>("correction");
export const storedReceipt = sealedPart<Receipt>("receipt");
