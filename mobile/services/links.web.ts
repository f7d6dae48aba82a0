import { createStore } from "zustand/vanilla";

// Kept for this tab, which a phone's browser may reload while its user fetches the code.
const KEY = "link";

export const arrivedLink = createStore<string | null>(() => null);

export function watchLinks(): void {
  arrivedLink.setState(window.location.pathname + window.location.search);
}

export function saveLink(link: string | undefined): void {
  if (link) sessionStorage.setItem(KEY, link);
  else sessionStorage.removeItem(KEY);
}

export function savedLink(): string | undefined {
  return sessionStorage.getItem(KEY) ?? undefined;
}
