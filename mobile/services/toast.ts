import { createStore } from "zustand/vanilla";

const SHOWN_MS = 5_000;

export const toastStore = createStore<{ message?: string }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

/** A brief remark over whichever screen is open. It replaces the one before. */
export function showToast(message: string): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_MS);
  toastStore.setState({ message });
}

export function hideToast(): void {
  clearTimeout(timer);
  toastStore.setState({ message: undefined });
}
