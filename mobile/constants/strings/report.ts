import { CATEGORIES, type Tick } from "@bidcheck/contract";
import { counted } from "@/utils/counted";

const PLACES = { app: "in the app", web: "on the web", other: "elsewhere" };
const TOAST_TITLE_LENGTH = 60;

const shortened = (title: string): string =>
  title.length > TOAST_TITLE_LENGTH
    ? `${title.slice(0, TOAST_TITLE_LENGTH).trimEnd()}…`
    : title;

export const report = {
  title: "Report",
  categories: {
    rejection_risk: {
      tab: CATEGORIES.rejection_risk.name,
      one: CATEGORIES.rejection_risk.nameOfOne,
      empty: "No rejection risks in this report",
      emptyHint: `Go through “${CATEGORIES.to_check.name}” before you submit.`,
    },
    to_check: {
      tab: CATEGORIES.to_check.name,
      one: CATEGORIES.to_check.nameOfOne,
      empty: "Nothing to check",
      emptyHint: "The reviewer left no open points for you to confirm.",
    },
    in_order: {
      tab: CATEGORIES.in_order.name,
      one: CATEGORIES.in_order.nameOfOne,
      empty: "Nothing listed as in order",
      emptyHint: "This report holds only what needs your attention.",
    },
  },
  notReady: "The report is not ready yet",
  notReadyHint: "It will appear here as soon as the reviewer publishes it.",
  progress: (fixed: number, total: number): string => `fixed ${fixed}/${total}`,
  tabCount: (tab: string, count: number): string =>
    `${tab}, ${counted(count, "finding")}`,
  tabMatches: (tab: string, count: number): string =>
    `${tab}, ${counted(count, "match", "matches")}`,
  allRisksFixed: "Every rejection risk is marked fixed.",
  search: "Search findings",
  searchHint: "Search",
  clearSearch: "Clear search",
  hideFixed: "Hide fixed",
  byDocument: "By document",
  noMatches: "No matches on this tab",
  noMatchesHint: "Each tab counts its own matches.",
  allHidden: "Everything here is marked fixed",
  showFixed: "Show fixed",
  numbered: (number: number, title: string): string => `${number}. ${title}`,
  reopened: (count: number): string =>
    `${counted(count, "finding")} marked not fixed elsewhere`,
  send: "Copy or share these findings",
  sendDocument: (name: string): string =>
    `Copy or share the findings in ${name}`,
  sendTitle: "Send to a colleague",
  sendHint:
    "As plain text, with each finding's number, quote and recommendation. Only what the search and Hide fixed leave is sent.",
  allTabs: "All tabs",
  findingCount: (count: number): string => counted(count, "finding"),
  copyScope: (scope: string): string => `Copy: ${scope}`,
  shareScope: (scope: string): string => `Share: ${scope}`,
  sourcePane: "Document",
  listPane: "Findings",
  choose: "Choose a finding",
  chooseHint: "It opens here, beside its page.",
  noPage: "No page to show",
  noPageHint: "This finding cites no page that can be shown here.",
  keys: { move: "Move", tick: "Tick", search: "Search", space: "Space" },
  page: (page: number | null): string =>
    page === null ? "No page" : `Page ${page}`,
  tick: (title: string): string => `Fixed: ${title}`,
  waiting: "Waiting to sync",
  changed: ({ fixed, source }: Omit<Tick, "updatedAt">, when: string): string =>
    `Marked ${fixed ? "fixed" : "not fixed"} ${PLACES[source]}, ${when}`,
  notStored:
    "This device is out of storage. Keep the app open until your tick has synced.",
  overridden: (title: string, { fixed, source }: Tick): string =>
    `A newer change ${PLACES[source]} marked “${shortened(title)}” ${fixed ? "fixed" : "not fixed"}.`,
  overriddenMany: (count: number): string =>
    `Newer changes made elsewhere replaced ${count} of your ticks.`,
};
