import type { Finding } from "@bidcheck/contract";
import { createStore } from "zustand/vanilla";

export interface ReportView {
  search: string;
  hideFixed: boolean;
  byDocument: boolean;
}

export const PLAIN_VIEW: ReportView = {
  search: "",
  hideFixed: false,
  byDocument: false,
};

/** How each open report is filtered, by check id. It lasts as long as the Report screen. */
export const reportViews = createStore<Record<string, ReportView | undefined>>(
  () => ({}),
);

export function viewOf(checkId: string): ReportView {
  return reportViews.getState()[checkId] ?? PLAIN_VIEW;
}

export function isSearching(checkId: string): boolean {
  return viewOf(checkId).search.trim() !== "";
}

export function setFilter(checkId: string, filter: Partial<ReportView>): void {
  reportViews.setState({ [checkId]: { ...viewOf(checkId), ...filter } });
}

export type LastRead = Pick<Finding, "number" | "category">;

/**
 * The finding that was last on its own screen, to which the list returns. It is no route parameter,
 * because a browser's Back restores the parameters as they were.
 */
export const lastRead = createStore<Record<string, LastRead | undefined>>(
  () => ({}),
);

export function setLastRead(checkId: string, read: LastRead | undefined): void {
  lastRead.setState({ [checkId]: read });
}

export function forgetView(checkId: string): void {
  reportViews.setState({ [checkId]: undefined });
  setLastRead(checkId, undefined);
}
