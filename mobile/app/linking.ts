import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native";
import { Platform } from "react-native";
import type { Routes } from "@/constants/routes";
import { navigationRef } from "@/lib/navigation";
import { sessionStore } from "@/services/session/state";

type RouteName = keyof Routes;

const reportWithTabs = {
  path: "checks/:checkId/report",
  screens: { rejection_risk: "", to_check: "to-check", in_order: "in-order" },
};

const config: LinkingOptions<Routes>["config"] = {
  path: "app",
  screens: {
    SignIn: "sign-in",
    CodeEntry: "sign-in/code",
    Checks: "checks",
    CheckDetail: "checks/:checkId",
    Upload: "checks/:checkId/requests/:requestId",
    SentFile: "checks/:checkId/files/:documentId",
    Report: reportWithTabs,
    Finding: "checks/:checkId/findings/:finding",
    DocumentPage: "checks/:checkId/findings/:finding/page",
    ReportPdf: "checks/:checkId/pdf",
    Settings: "settings",
    Devices: "settings/devices",
    DeleteData: "settings/delete",
    ChooseCheck: "settings/checks",
    DeleteCheck: "settings/checks/:checkId/delete",
    Legal: "legal/:topic",
  },
};

/** Where Back leads after a reload or a link, and the parameters that screen takes. */
const PARENTS: Partial<Record<RouteName, [RouteName, ...string[]]>> = {
  CheckDetail: ["Checks"],
  Upload: ["CheckDetail", "checkId"],
  SentFile: ["CheckDetail", "checkId"],
  Report: ["CheckDetail", "checkId"],
  Finding: ["Report", "checkId"],
  DocumentPage: ["Finding", "checkId", "finding"],
  ReportPdf: ["CheckDetail", "checkId"],
  Settings: ["Checks"],
  Devices: ["Settings"],
  DeleteData: ["Settings"],
  ChooseCheck: ["Settings"],
  DeleteCheck: ["ChooseCheck"],
  Legal: ["Settings"],
};

type Stop = { name: string; params?: object };

function withParents(route: Stop): Stop[] {
  const [name, ...keys] = PARENTS[route.name as RouteName] ?? [];
  if (!name) return [route];
  const shared = Object.entries(route.params ?? {}).filter(([key]) =>
    keys.includes(key),
  );
  const params = shared.length > 0 ? Object.fromEntries(shared) : undefined;
  return [...withParents({ name, params }), route];
}

/** The screen that an address names, on top of the screens that lead to it. */
export function stackAt(path: string): { routes: Stop[] } | undefined {
  // No id needs an escape, and the parser throws at a broken one.
  if (/^[^?]*%/.test(path)) return undefined;
  const route = getStateFromPath(path, config)?.routes.at(-1);
  // The legal texts are public.
  if (route?.name === "Legal" && sessionStore.getState().phase !== "signedIn") {
    return { routes: [{ name: "SignIn" }, route] };
  }
  return route && { routes: withParents(route) };
}

/** Whether an address names a screen beyond the list. */
export function needsSignIn(path: string): boolean {
  const [first, second] = stackAt(path)?.routes ?? [];
  return first?.name === "Checks" && second !== undefined;
}

const checkOf = (route?: Stop): string | undefined =>
  (route?.params as Routes["CheckDetail"] | undefined)?.checkId;

/** Whether the visible screen and its check are those that an address names. */
export function isShown(path: string): boolean {
  const named = stackAt(path)?.routes.at(-1);
  const shown = navigationRef.getRootState()?.routes.at(-1);
  return named?.name === shown?.name && checkOf(named) === checkOf(shown);
}

export function shownPath(): string | undefined {
  const state = navigationRef.getRootState();
  return state && getPathFromState(state, config);
}

export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config,
  getStateFromPath: stackAt,
  // No action: the browser's Back and Forward then restore the whole stack for the address.
  getActionFromState: () => undefined,
};

/** The legal text that the browser was opened at, for a visitor who is not signed in. */
export function openedPublicly(): { routes: Stop[] } | undefined {
  const stack = linking.enabled ? stackAt(window.location.pathname) : undefined;
  return stack?.routes.at(-1)?.name === "Legal" ? stack : undefined;
}
