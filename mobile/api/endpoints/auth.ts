import { type Tokens, tokensSchema } from "@bidcheck/contract";
import { callPublic, json, nothing } from "@/api/client";

export const authApi = {
  sendCode: (email: string): Promise<void> =>
    callPublic("auth/code", nothing, { method: "post", json: { email } }),

  verify: (email: string, code: string): Promise<Tokens> =>
    callPublic("auth/verify", json(tokensSchema), {
      method: "post",
      json: { email, code },
    }),

  refresh: (refreshToken: string): Promise<Tokens> =>
    callPublic("auth/refresh", json(tokensSchema), {
      method: "post",
      json: { refreshToken },
    }),

  signOut: (refreshToken: string): Promise<void> =>
    callPublic("auth/sign-out", nothing, {
      method: "post",
      json: { refreshToken },
    }),
};
