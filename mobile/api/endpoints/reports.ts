import {
  type Excerpt,
  excerptSchema,
  type Finding,
  type Report,
  receivedReportSchema,
  receivedTickSchema,
  type Tick,
} from "@bidcheck/contract";
import * as z from "zod";
import { bytes, call, json } from "@/api/client";
import { SYNC_TIMEOUT_MS } from "@/constants/syncTimes";

export interface LoadedReport extends Report {
  etag?: string;
}

/** For the offline copy. */
export const loadedReportSchema = receivedReportSchema.extend({
  etag: z.string().optional(),
});

export const reportsApi = {
  /** Gives back `known` itself while it is still current. */
  get: (reportId: string, known?: LoadedReport): Promise<LoadedReport> =>
    call(
      `reports/${encodeURIComponent(reportId)}`,
      async (response) =>
        known && response.status === 304
          ? known
          : {
              ...(await json(receivedReportSchema)(response)),
              etag: response.headers.get("etag") ?? undefined,
            },
      known?.etag
        ? { headers: { "If-None-Match": known.etag }, timeout: SYNC_TIMEOUT_MS }
        : {},
    ),

  putTick: (findingId: string, tick: Tick): Promise<Tick> =>
    call(
      `findings/${encodeURIComponent(findingId)}/tick`,
      json(receivedTickSchema),
      { method: "put", json: tick, timeout: SYNC_TIMEOUT_MS },
    ),

  page: (
    documentId: string,
    page: number,
    large?: boolean,
  ): Promise<Uint8Array<ArrayBuffer>> =>
    call(
      `documents/${encodeURIComponent(documentId)}/pages/${page}${large ? "?size=large" : ""}`,
      bytes,
    ),

  excerpt: (
    reportId: string,
    { id, revision }: Finding,
    reference?: number,
  ): Promise<Excerpt> =>
    call(
      `reports/${encodeURIComponent(reportId)}/findings/${encodeURIComponent(id)}/excerpt?revision=${revision}${reference === undefined ? "" : `&reference=${reference}`}`,
      json(excerptSchema),
    ),
};
