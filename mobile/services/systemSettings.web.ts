import { showToast } from "./toast";

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSystemSettings(): Promise<void> {
  showToast((words) => words.notifications.browserSettings);
}
