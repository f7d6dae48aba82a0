import { useStore } from "zustand";
import { type SessionState, sessionStore } from "@/services/session/state";

export function useSession(): SessionState {
  return useStore(sessionStore);
}
