import { currentSession, endSession } from "./lifecycle";
import { endOnServer } from "./signOuts";
import type { SessionEnd } from "./state";

export { abandonCode, bringOwnCode, sendCode, verifyCode } from "./codes";

export async function signOut(ended?: SessionEnd): Promise<void> {
  const { tokens } = currentSession();
  await Promise.all([
    tokens && endOnServer(tokens),
    endSession("sign-out", ended),
  ]);
}
