import type { Language } from "@bidcheck/contract";
import { setMailLanguage } from "@/api/endpoints/auth";
import { preferences } from "@/lib/preferences";
import { session } from "@/lib/session";

/** A staff member's mail follows, if the server can be told. */
export function chooseLanguage(language: Language): void {
  preferences.setState({ language });
  if (session.getState().tokens) setMailLanguage(language).catch(() => {});
}
