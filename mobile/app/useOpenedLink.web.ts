import { useEffect } from "react";
import { navigationRef } from "@/lib/navigation";
import { sessionStore } from "@/services/session/state";
import { stackAt } from "./linking";

// Kept for this tab, which a phone's browser may reload while its user fetches the code.
const KEY = "link";

const openedPath = window.location.pathname;
let isUsed = false;

function postpone(): void {
  const [first, second] = stackAt(openedPath)?.routes ?? [];
  const isLink = first?.name === "Checks" && second !== undefined;
  if (isLink && !isUsed) sessionStorage.setItem(KEY, openedPath);
  isUsed = true;
}

/** Follows a link after sign-in, once, if it met no session or one that had ended. */
export function useOpenedLink(signedIn: boolean): void {
  useEffect(() => {
    if (sessionStore.getState().phase !== "signedIn") return postpone();
    return sessionStore.subscribe(({ ended }) => {
      const isStillThere = window.location.pathname === openedPath;
      if (ended?.reason === "expiry" && isStillThere) postpone();
    });
  }, []);

  useEffect(() => {
    const path = signedIn && sessionStorage.getItem(KEY);
    if (!path) return;
    sessionStorage.removeItem(KEY);
    navigationRef.resetRoot(stackAt(path));
  }, [signedIn]);
}
