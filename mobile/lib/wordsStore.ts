import type { Words } from "@bidcheck/catalogue";
import { english } from "@bidcheck/catalogue/en";
import { createStore } from "zustand/vanilla";

/** Read it directly only for what leaves the app, such as a header or a file's name. */
export const wordsStore = createStore<Words>(() => english);
