import { type Language, type Tokens, tokensSchema } from "@bidcheck/contract";
import {
  type SignedInStaff,
  signedInStaffSchema,
} from "@bidcheck/contract/desk/staff";
import { call, send } from "@/api/client";
import { leavesUnknown } from "@/api/errors";

export interface AskedCode {
  email: string;
  /** The request got no answer, so its mail may or may not come. */
  unconfirmed?: boolean;
}

/** Rejects only when no mail has gone out. */
export async function requestCode(email: string): Promise<AskedCode> {
  try {
    await send("auth/code", { method: "post", json: { email, as: "staff" } });
    return { email };
  } catch (error) {
    if (leavesUnknown(error)) return { email, unconfirmed: true };
    throw error;
  }
}

/** With the same `attempt`, a code whose answer was lost works again. */
export function verifyCode(
  email: string,
  code: string,
  attempt: string,
): Promise<Tokens> {
  return call(tokensSchema, "auth/verify", {
    method: "post",
    headers: { "idempotency-key": attempt },
    json: { email, code, as: "staff" },
  });
}

export function getMe(): Promise<SignedInStaff> {
  return call(signedInStaffSchema, "provider/me");
}

export async function setMailLanguage(language: Language): Promise<void> {
  await send("provider/me", { method: "patch", json: { language } });
}

export async function endSession({ refreshToken }: Tokens): Promise<void> {
  await send("auth/sign-out", {
    method: "post",
    json: { refreshToken },
    keepalive: true,
  });
}
