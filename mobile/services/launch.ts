import { watchDevice } from "./deviceSignals";
import { restoreLanguage } from "./language";
import { watchLinks } from "./links";
import { followChecks } from "./localData";
import { restoreSession } from "./session/lifecycle";
import { resumeSignOuts } from "./session/signOuts";

/** Starts what runs for as long as the app does. It needs no network. */
export function launch(): void {
  watchDevice();
  watchLinks();
  followChecks();
  // No screen is drawn before the session is known, and so none in the wrong language.
  void restoreLanguage().then(restoreSession);
  resumeSignOuts().catch(() => {});
}
