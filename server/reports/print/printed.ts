import type { Category, Finding, Language, Report } from "@bidcheck/contract";

export interface PrintedReport
  extends Pick<Report, "revisedAt" | "note" | "withdrawn" | "findings"> {
  /** Null in the draft of a first report. */
  publishedAt: string | null;
  /** The ticks are those of this moment. */
  madeAt: string;
  isDraft: boolean;
  language: Language;
}

export interface Group {
  category: Category;
  findings: Finding[];
}
