import * as z from "zod";
import { idSchema, instantSchema } from "./common";

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export interface SignOutRequest {
  refreshToken?: string;
  signOutToken?: string;
}

/**
 * What a device keeps after signing out offline: the end of its refresh token, after the first dot.
 * A refresh token issued by 1.0 has no such part, so the short-lived access token stands in.
 */
export function signOutTokenOf({ accessToken, refreshToken }: Tokens): string {
  const dot = refreshToken.indexOf(".");
  return dot < 0 ? accessToken : refreshToken.slice(dot + 1);
}

const sessionClientSchema = z.enum(["app", "web"]);
export type SessionClient = z.infer<typeof sessionClientSchema>;

export const signedInDeviceSchema = z.object({
  id: idSchema,
  /** Null for a session from 1.0, until it is used again. */
  client: sessionClientSchema.nullable(),
  /** Such as "Firefox" and "Windows". Null for the app, and where it is not known. */
  browser: z.string().nullable(),
  system: z.string().nullable(),
  createdAt: instantSchema,
  /** To within 15 minutes. */
  lastUsedAt: instantSchema,
  current: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
