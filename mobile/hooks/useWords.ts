import type { Words } from "@bidcheck/catalogue";
import { useStore } from "zustand";
import { wordsStore } from "@/lib/wordsStore";

/** Every word of the interface. The component is drawn again when the language changes. */
export function useWords(): Words {
  return useStore(wordsStore);
}
