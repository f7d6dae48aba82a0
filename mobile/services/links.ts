import { addEventListener, getInitialURL } from "expo-linking";
import { createStore } from "zustand/vanilla";
import { SERVER_URL } from "@/constants/server";
import { changeSignedOut, currentSession } from "./session/lifecycle";

/** The path and query of a link that has opened the app, until the navigator takes it. */
export const arrivedLink = createStore<string | null>(() => null);

function receive(url: string | null): void {
  if (url?.toLowerCase().startsWith(`${SERVER_URL.toLowerCase()}/`))
    arrivedLink.setState(url.slice(SERVER_URL.length).replace(/#.*/, ""));
}

export function watchLinks(): void {
  addEventListener("url", ({ url }) => receive(url));
  void getInitialURL().then(receive);
}

/** Beside the pending code, since iOS may end the app while its user fetches that. */
export function saveLink(link: string | undefined): void {
  void changeSignedOut((session) => ({ ...session, link }));
}

export function savedLink(): string | undefined {
  return currentSession().link;
}
