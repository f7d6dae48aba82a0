// What must be on the device for a report to open with no network.

import {
  type Check,
  citedPages,
  type Evidence,
  hasExcerpt,
  type Report,
} from "@bidcheck/contract";
import { hasCode } from "@/api/errors";
import { pdfKeys } from "@/constants/queryKeys/pdfKeys";
import { serverNow } from "@/lib/serverClock";
import {
  cachedCheck,
  cachedDetail,
  detailQuery,
  listQuery,
} from "@/services/checks/queries";
import { downloadExcerpt, excerptName } from "@/services/excerpts";
import { areSaved } from "@/services/localData/cachedQueries";
import { downloadPage, pageName } from "@/services/pages";
import { queryClient } from "@/services/queryClient";
import { downloadPdf } from "@/services/reportPdf";
import { editionOf, lagOf } from "@/services/reports/pdfEdition";
import { cachedReport, reportQuery } from "@/services/reports/query";
import { fileStore } from "@/services/savedFiles/fileStore";
import { removalOf } from "@/services/savedFiles/removal";
import type { Source } from "@/services/savedFiles/types";
import { type Cited, inReadingOrder } from "@/utils/citations";
import { ownFiles } from "./ownFiles";

export interface Part {
  kind: "text" | "pdf" | "page" | "largePage" | "excerpt" | "app";
  /** Changes when the part must be fetched anew. */
  key: string;
  /** The parts of one document tend to fail together. */
  documentId?: string;
  /** In bytes, or undefined while it is not on the device. */
  storedSize(): Promise<number | undefined>;
  download(): Promise<unknown>;
}

/** A highlight this thin, as a fraction of its page, marks letters that blur in the normal picture. */
const TINY_PRINT = 0.008;

const isTiny = ({ boxes }: Evidence): boolean =>
  boxes.length > 0 &&
  boxes.every(({ width, height }) => Math.min(width, height) < TINY_PRINT);

/** Whether a download failed for good: the part would not show with a connection either. */
export function isNotToBeHad(error: unknown): boolean {
  return (
    hasCode(error, "not_found", "removed") &&
    (error.code === "removed" || error.details.detail !== undefined)
  );
}

/** The findings, and the list and the check through which they are reached. */
function textOf(checkId: string): Part {
  const [detail, report] = [detailQuery(checkId), reportQuery(checkId)];
  return {
    kind: "text",
    key: "text",
    async storedSize() {
      const newest = cachedCheck(checkId)?.report?.revision ?? 1;
      if ((cachedReport(checkId)?.revision ?? 0) < newest) return undefined;
      const keys = [listQuery, detail, report].map(({ queryKey }) => queryKey);
      return (await areSaved(keys)) ? 0 : undefined;
    },
    async download() {
      await queryClient.fetchQuery(listQuery);
      await queryClient.fetchQuery(detail);
      await queryClient.fetchQuery(report);
    },
  };
}

/** A copy that lacks only the latest ticks will do: `refreshSavedPdfs` sees to those. */
function pdfOf(check: Check, { id, revision }: Report): Part {
  function willDo({ edition }: Pick<Source, "edition">): boolean {
    const known = cachedCheck(check.id) ?? check;
    const lag = lagOf(edition, editionOf("en", known, cachedReport(check.id)));
    return lag !== "revision" && lag !== "unknown" && lag !== "deadline";
  }
  const query = {
    queryKey: pdfKeys.fresh(check.id, id),
    queryFn: () => downloadPdf(check.id, id),
    gcTime: 0,
  };
  return {
    kind: "pdf",
    key: `${id}/${revision}/${check.submissionDeadline}`,
    async storedSize() {
      const source = (await fileStore.sources()).find(
        (one) => one.id === id && willDo(one),
      );
      const [name] = source ? await fileStore.names(source) : [];
      return source && name ? fileStore.sizeOf(source, name) : undefined;
    },
    async download() {
      // The first may be one that was on its way before the correction.
      if (!willDo(await queryClient.fetchQuery(query)))
        await queryClient.fetchQuery(query);
    },
  };
}

function sourcesOf({ id, checkId }: Report, cited: Cited): Part[] {
  const { evidence } = cited.citation;
  if (!evidence) return [];
  const { documentId } = evidence;
  if (removalOf(cachedDetail(checkId), documentId, serverNow())) return [];

  const source: Source = { checkId, kind: "document", id: documentId };
  const file = (name: string): Omit<Part, "kind" | "download"> => ({
    key: `${documentId}/${name}`,
    documentId,
    storedSize: () => fileStore.sizeOf(source, name),
  });
  if (hasExcerpt(evidence)) {
    const download = (): Promise<unknown> => downloadExcerpt(source, id, cited);
    return [{ ...file(excerptName(cited)), kind: "excerpt", download }];
  }
  return citedPages(cited.citation).flatMap((page) =>
    (isTiny(evidence) ? [false, true] : [false]).map((large) => {
      const address = { checkId, documentId, page, large };
      return {
        ...file(pageName(address)),
        kind: large ? "largePage" : "page",
        download: () => downloadPage(address),
      };
    }),
  );
}

/** As far as the device knows the report, each part once. */
export function partsOf(checkId: string): Part[] {
  const [check, report] = [cachedCheck(checkId), cachedReport(checkId)];
  if (!check || !report) return [textOf(checkId)];
  const sources = report.findings
    .flatMap(inReadingOrder)
    .flatMap((cited) => sourcesOf(report, cited));
  return [
    textOf(checkId),
    pdfOf(check, report),
    ...new Map(sources.map((part) => [part.key, part])).values(),
    {
      kind: "app",
      key: "app",
      storedSize: async () => ((await ownFiles.areStored()) ? 0 : undefined),
      download: ownFiles.store,
    },
  ];
}
