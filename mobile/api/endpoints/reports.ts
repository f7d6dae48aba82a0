import {
  type Report,
  receivedReportSchema,
  receivedTickSchema,
  type Tick,
} from "@bidcheck/contract";
import * as z from "zod";
import { call, callPublic, json, nothing } from "@/api/client";

// Short, so that a call which hangs as the signal returns does not hold up the queue.
const TICK_TIMEOUT_MS = 10_000;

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
      { headers: known?.etag ? { "If-None-Match": known.etag } : {} },
    ),

  putTick: (findingId: string, tick: Tick): Promise<Tick> =>
    call(
      `findings/${encodeURIComponent(findingId)}/tick`,
      json(receivedTickSchema),
      { method: "put", json: tick, timeout: TICK_TIMEOUT_MS },
    ),

  page: (documentId: string, page: number): Promise<ArrayBuffer> =>
    call(
      `documents/${encodeURIComponent(documentId)}/pages/${page}`,
      async (response) => {
        // Refuses what a Wi-Fi login page sends in the picture's place.
        await nothing(response);
        return response.arrayBuffer();
      },
    ),

  /** The cheapest call there is, made for the server's time on its answer. */
  ping: (): Promise<void> =>
    callPublic("health", nothing, { timeout: TICK_TIMEOUT_MS }),
};
