import { focusManager, onlineManager } from "@tanstack/react-query";

/** TanStack Query follows a browser's network and visibility itself, but assumes a start online. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
  // A window beside another stays visible, so coming back to it is only a change of focus.
  window.addEventListener("focus", () => focusManager.onFocus());
}
