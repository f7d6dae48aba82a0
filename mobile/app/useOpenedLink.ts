import { useEffect, useRef } from "react";
import { useStore } from "zustand";
import { navigationRef } from "@/lib/navigation";
import { arrivedLink, savedLink, saveLink } from "@/services/links";
import { sessionStore } from "@/services/session/state";
import { isShown, linking, needsSignIn, shownPath, stackAt } from "./linking";

/** The list keeps its place. */
function open(link: string): void {
  const key = navigationRef.getRootState()?.routes[0]?.key;
  const above = stackAt(link)?.routes.slice(1) ?? [];
  navigationRef.resetRoot({ routes: [{ name: "Checks", key }, ...above] });
}

/** Follows a link now, or after sign-in if it meets no session, one that has ended, or another address. */
export function useOpenedLink(signedIn: boolean): void {
  const arrived = useStore(arrivedLink);
  const waiting = useRef(savedLink());
  const followed = useRef<string>(undefined);

  useEffect(() => {
    if (arrived) arrivedLink.setState(null);
    const link = arrived && needsSignIn(arrived) ? arrived : waiting.current;
    if (!link) return;
    waiting.current = signedIn ? undefined : link;
    saveLink(waiting.current);
    if (!signedIn) return;
    followed.current = link;
    // In a browser, the navigator has read the address itself.
    if (!(linking.enabled && link === arrived)) open(link);
  }, [arrived, signedIn]);

  useEffect(
    () =>
      sessionStore.subscribe(({ phase, ended }, before) => {
        if (phase !== "signedOut" || before.phase !== "signedIn") return;
        const link = followed.current;
        followed.current = undefined;
        // A screen that has not loaded does not show all of its link.
        const whole = link && isShown(link) ? link : undefined;
        if (ended?.reason === "expiry") waiting.current = whole;
        if (ended?.reason === "switch") waiting.current = whole ?? shownPath();
      }),
    [],
  );
}
