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

export function setFilter(checkId: string, filter: Partial<ReportView>): void {
  reportViews.setState((views) => ({
    [checkId]: { ...(views[checkId] ?? PLAIN_VIEW), ...filter },
  }));
}

export function forgetView(checkId: string): void {
  reportViews.setState({ [checkId]: undefined });
}
