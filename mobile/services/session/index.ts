import { currentSession, endSession } from "./lifecycle";
import { endOnServer } from "./signOuts";

export { abandonCode, bringOwnCode, sendCode, verifyCode } from "./codes";

export async function signOut(): Promise<void> {
  const { tokens } = currentSession();
  await Promise.all([tokens && endOnServer(tokens), endSession("sign-out")]);
}
