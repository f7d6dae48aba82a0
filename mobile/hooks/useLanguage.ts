import type { Language } from "@bidcheck/contract";
import { useStore } from "zustand";
import { languageStore } from "@/services/language";

/**
 * Draws the component again when the language changes. Every screen calls it, and so does whatever
 * shows words behind a `memo` or in a list's memoised cell.
 */
export function useLanguage(): Language {
  return useStore(languageStore, ({ language }) => language);
}
