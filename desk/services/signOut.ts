import { endSession } from "@/api/endpoints/auth";
import { session } from "@/lib/session";
import { forgetReviews } from "./reviews";

/** The browser forgets the token even if the server cannot be told. It then runs out by itself. */
export function signOut(): void {
  const { tokens } = session.getState();
  if (tokens) endSession(tokens).catch(() => {});
  forgetReviews();
  session.setState({ tokens: null, ended: false });
}
