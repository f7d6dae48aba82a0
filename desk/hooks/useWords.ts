import { DESK_WORDS, type DeskWords } from "@bidcheck/catalogue/desk";
import { useStore } from "zustand";
import { preferences } from "@/lib/preferences";

export function useWords(): DeskWords {
  return useStore(preferences, ({ language }) => DESK_WORDS[language]);
}
