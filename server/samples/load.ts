import {
  type Check,
  type Country,
  type DocumentRole,
  TENDER_ZONES,
} from "@bidcheck/contract";
import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { set } from "date-fns/set";
import type { ProviderClient } from "../provider-client/providerClient";
import { writeBidPdf } from "./bidPdf";
import type { SampleOrder } from "./order";
import { forReview } from "./orders/forReview";
import { kindergartenFood } from "./orders/kindergartenFood";
import { schoolRenovation } from "./orders/schoolRenovation";
import { streetLighting } from "./orders/streetLighting";
import { ordersWithoutReport } from "./orders/withoutReport";
import { writeScan } from "./scan";
import { writeXlsx } from "./workbook";

export const SAMPLE_EMAIL = "bidder@example.com";
export const SAMPLE_REVIEWER = "reviewer@example.com";

const ORDERS = [
  schoolRenovation,
  kindergartenFood,
  streetLighting,
  ...ordersWithoutReport,
];
/** Of a page. A slip is recognised sooner. */
const SCAN_HEIGHT = 0.27;
const CLOSING_HOURS = [15, 12, 10];

/** The last usual closing hour within so many days, so that the app shows exactly that many. */
function closingTime(days: number, country: Country): string {
  const limit = addHours(TZDate.tz(TENDER_ZONES[country]), days * 24);
  const at = (day: Date, hours: number): Date =>
    set(day, { hours, minutes: 0, seconds: 0, milliseconds: 0 });
  const sameDay = CLOSING_HOURS.map((hours) => at(limit, hours)).find(
    (time) => time <= limit,
  );
  return (
    sameDay ?? at(addDays(limit, -1), Math.max(...CLOSING_HOURS))
  ).toISOString();
}

interface Recipient {
  email: string;
  refPrefix: string;
}

const SAMPLE_BIDDER: Recipient = { email: SAMPLE_EMAIL, refPrefix: "" };

async function loadOrder(
  provider: ProviderClient,
  order: SampleOrder,
  { email, refPrefix }: Recipient,
): Promise<void> {
  const { tender, status } = order;
  const { id } = await provider.json<Check>("POST", "/checks", {
    ...tender,
    sample: true,
    email,
    orderRef: refPrefix + tender.orderRef,
    submissionDeadline: closingTime(order.daysLeft, tender.country),
    estimatedReadyAt:
      status === "being_checked" ? closingTime(2, tender.country) : null,
  });
  const post = (path: string, body?: unknown): Promise<unknown> =>
    provider.json("POST", `/checks/${id}/${path}`, body);

  const attach = (
    name: string,
    bytes: Uint8Array,
    role?: DocumentRole,
  ): Promise<unknown> =>
    provider.upload(
      "POST",
      `/checks/${id}/documents`,
      new Blob([bytes]),
      name,
      role,
    );

  for (const [name, pages] of Object.entries(order.documents ?? {}))
    await attach(name, await writeBidPdf(pages, order.letterhead));
  const authority = { company: tender.authority, subject: tender.tenderRef };
  for (const [name, pages] of Object.entries(order.tenderDocuments ?? {}))
    await attach(name, await writeBidPdf(pages, authority), "tender");
  for (const [name, sheets] of Object.entries(order.workbooks ?? {}))
    await attach(name, writeXlsx(sheets));
  for (const [name, text] of Object.entries(order.scans ?? {}))
    await attach(name, await writeScan(text, SCAN_HEIGHT, order.letterhead));
  for (const request of order.requests ?? []) await post("requests", request);
  if (status === "being_checked" || status === "report_ready")
    await post("start");
  if (status === "report_ready")
    await post("report", { summary: order.summary, findings: order.findings });
  if (status === "refunded") await post("refund");
}

/** Places the sample orders as a provider would. Their references must be new to the server. */
export async function loadSamples(
  provider: ProviderClient,
  recipient: Recipient = SAMPLE_BIDDER,
): Promise<void> {
  // Side by side, so that the others do not wait while a scan is recognised.
  await Promise.all(
    ORDERS.map((order) => loadOrder(provider, order, recipient)),
  );
}

/** Only for the demo, since staff open every bid on the server. */
export async function loadReviewerSample(
  provider: ProviderClient,
): Promise<void> {
  await provider.json("POST", "/staff", {
    email: SAMPLE_REVIEWER,
    name: "Sample reviewer",
    role: "admin",
  });
  await loadOrder(provider, forReview, SAMPLE_BIDDER);
}
