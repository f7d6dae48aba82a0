import type { Sentence } from "@bidcheck/catalogue";
import { createStore } from "zustand/vanilla";

const SHOWN_MS = 5_000;

export const toastStore = createStore<{ sentence?: Sentence }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

/** A brief remark over whichever screen is open. It replaces the one before. */
export function showToast(sentence: Sentence): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_MS);
  toastStore.setState({ sentence });
}

export function hideToast(): void {
  clearTimeout(timer);
  toastStore.setState({ sentence: undefined });
}
