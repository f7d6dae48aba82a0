import { accountApi } from "@/api/endpoints/account";
import { hasCode } from "@/api/errors";
import { currentSession, endSession } from "./lifecycle";
import { endOnServer } from "./signOuts";

export { abandonCode, bringOwnCode, sendCode, verifyCode } from "./codes";

export async function signOut(): Promise<void> {
  const { tokens } = currentSession();
  await Promise.all([tokens && endOnServer(tokens), endSession("sign-out")]);
}

/** Resolves only once the server has confirmed the deletion. It is never queued. */
export async function deleteMyData(): Promise<void> {
  try {
    const receipt = await accountApi.deleteEverything();
    await endSession("deletion", { reason: "deletion", receipt });
  } catch (error) {
    // The reply may have been lost after the deed. If so, any call answers `account_deleted`.
    if (hasCode(error, "unreachable", "app_outdated")) {
      accountApi.me().catch(() => {});
    }
    throw error;
  }
}
