import { focusManager, onlineManager } from "@tanstack/react-query";

/** False only when the system says there is no network. True does not promise that the server answers. */
export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function isForeground(): boolean {
  return focusManager.isFocused();
}

/** Returns the function that stops listening. */
export function onReconnect(listener: () => void): () => void {
  return onlineManager.subscribe((online) => online && listener());
}

export function onForeground(listener: () => void): () => void {
  return focusManager.subscribe((focused) => focused && listener());
}

export function onBackground(listener: () => void): () => void {
  return focusManager.subscribe((focused) => focused || listener());
}
