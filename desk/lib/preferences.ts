import { matchLanguage } from "@bidcheck/catalogue";
import type { Language } from "@bidcheck/contract";
import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

export const preferences = createStore<{ language: Language }>()(
  persist(() => ({ language: matchLanguage(navigator.languages) ?? "en" }), {
    name: "desk-preferences",
  }),
);
