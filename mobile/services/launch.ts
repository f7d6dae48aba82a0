import { watchDevice } from "./deviceSignals";
import { followChecks } from "./localData";
import { restoreSession } from "./session/lifecycle";
import { resumeSignOuts } from "./session/signOuts";

/** Starts what runs for as long as the app does. It needs no network. */
export function launch(): void {
  watchDevice();
  followChecks();
  void restoreSession();
  resumeSignOuts().catch(() => {});
}
