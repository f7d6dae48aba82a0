import { createStore } from "zustand/vanilla";

export interface Filter {
  search: string;
  hideFixed: boolean;
  byDocument: boolean;
}

export interface ReportView extends Filter {
  /** Ticked since the filter was set. They stay in view, so no row moves under a finger. */
  kept: ReadonlySet<string>;
}

export const PLAIN_VIEW: ReportView = {
  search: "",
  hideFixed: false,
  byDocument: false,
  kept: new Set(),
};

/** How each open report is filtered, by check id. It lasts as long as the Report screen. */
export const reportViews = createStore<Record<string, ReportView | undefined>>(
  () => ({}),
);

export function setFilter(checkId: string, filter: Partial<Filter>): void {
  reportViews.setState((views) => ({
    [checkId]: {
      ...(views[checkId] ?? PLAIN_VIEW),
      ...filter,
      kept: PLAIN_VIEW.kept,
    },
  }));
}

export function keepInView(checkId: string, findingId: string): void {
  const view = reportViews.getState()[checkId];
  if (!view?.hideFixed) return;
  const kept = new Set(view.kept).add(findingId);
  reportViews.setState({ [checkId]: { ...view, kept } });
}

export function forgetView(checkId: string): void {
  reportViews.setState({ [checkId]: undefined });
}
