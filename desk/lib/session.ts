import type { Tokens } from "@bidcheck/contract";
import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

interface Session {
  tokens: Tokens | null;
  /** It ran out or was withdrawn, as opposed to signing out. */
  ended: boolean;
}

const NAME = "desk-session";

export const session = createStore<Session>()(
  persist((): Session => ({ tokens: null, ended: false }), { name: NAME }),
);

// Signing in or out in one tab does so in all.
addEventListener("storage", ({ key }) => {
  if (key === NAME) session.persist.rehydrate();
});
