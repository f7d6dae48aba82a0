import type {
  Category,
  Finding,
  Language,
  Report,
  UploadedDocument,
} from "@bidcheck/contract";

export interface PrintedReport
  extends Pick<
    Report,
    "summary" | "reviewer" | "revisedAt" | "note" | "withdrawn" | "findings"
  > {
  /** Null in the draft of a first report. */
  publishedAt: string | null;
  /** The ticks are those of this moment. */
  madeAt: string;
  isDraft: boolean;
  language: Language;
  providerName?: string;
  supportEmail?: string;
  files: Pick<UploadedDocument, "fileName" | "role">[];
}

export interface Group {
  category: Category;
  findings: Finding[];
}
