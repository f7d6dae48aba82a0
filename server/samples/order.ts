import type { CheckStatus } from "@bidcheck/contract";
import type { NewCheck, NewFinding, NewRequest } from "../provider-api/schemas";
import type { Letterhead } from "./bidPdf";
import type { SampleSheet } from "./workbook";

/** Every company, authority, place and number in the samples is invented. */
export interface SampleOrder {
  tender: Pick<
    NewCheck,
    "orderRef" | "country" | "tenderTitle" | "authority" | "tenderRef"
  >;
  /** What the app shows when the samples are loaded. Negative for a deadline that has passed. */
  daysLeft: number;
  status: CheckStatus;
  letterhead?: Letterhead;
  /** The pages of each PDF, by file name. */
  documents?: Record<string, string[]>;
  /** The same for the authority's own. */
  tenderDocuments?: Record<string, string[]>;
  /** The sheets of each XLSX, by file name. */
  workbooks?: Record<string, SampleSheet[]>;
  /** The few lines of each scanned JPG, by file name. */
  scans?: Record<string, string>;
  requests?: NewRequest[];
  summary?: string;
  findings?: NewFinding[];
}
