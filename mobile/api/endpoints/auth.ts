import {
  receivedDeviceListSchema,
  type SignedInDevice,
  type SignOutRequest,
  type Tokens,
  tokensSchema,
} from "@bidcheck/contract";
import { call, callPublic, json, nothing } from "@/api/client";

export const authApi = {
  /** `intercepted`: a Wi-Fi login page answered, so the server was never asked. */
  sendCode: (email: string): Promise<"sent" | "intercepted"> =>
    callPublic(
      "auth/code",
      (response) =>
        nothing(response).then(
          () => "sent" as const,
          () => "intercepted" as const,
        ),
      { method: "post", json: { email } },
    ),

  verify: (email: string, code: string, repeatKey: string): Promise<Tokens> =>
    callPublic("auth/verify", json(tokensSchema), {
      method: "post",
      headers: { "Idempotency-Key": repeatKey },
      json: { email, code },
    }),

  refresh: (refreshToken: string): Promise<Tokens> =>
    callPublic("auth/refresh", json(tokensSchema), {
      method: "post",
      json: { refreshToken },
    }),

  signOut: (token: SignOutRequest): Promise<void> =>
    callPublic("auth/sign-out", nothing, { method: "post", json: token }),

  devices: async (): Promise<SignedInDevice[]> =>
    (await call("me/sessions", json(receivedDeviceListSchema))).sessions,

  signOutDevice: (id: string): Promise<void> =>
    call(`me/sessions/${id}`, nothing, { method: "delete" }),
};
