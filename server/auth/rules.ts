import { CODE_LENGTH, SESSION_DAYS } from "@bidcheck/contract";
import {
  STAFF_CODE_LENGTH,
  STAFF_SESSION_HOURS,
} from "@bidcheck/contract/desk/staff";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../infra/time";

/** Each kind hashes under purposes of its own, which keeps its codes, limits and tokens apart. */
export const SIGN_IN_RULES = {
  bidder: {
    codeLength: CODE_LENGTH,
    accessMs: 15 * MINUTE_MS,
    sessionMs: SESSION_DAYS * DAY_MS,
    purposes: { address: "address", network: "network", access: "access" },
  },
  staff: {
    codeLength: STAFF_CODE_LENGTH,
    accessMs: STAFF_SESSION_HOURS * HOUR_MS,
    sessionMs: STAFF_SESSION_HOURS * HOUR_MS,
    purposes: {
      address: "staff-address",
      network: "staff-network",
      access: "staff-access",
    },
  },
} as const;

export type SignInAs = keyof typeof SIGN_IN_RULES;

/** Who asks for a code, or tries one. */
export interface Applicant {
  as: SignInAs;
  email: string;
  ip: string;
}
