import { type Finding, openingPage, type Report } from "@bidcheck/contract";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { serverNow } from "@/lib/serverClock";
import { cachedDetail } from "@/services/checks/queries";
import { excerptQuery } from "@/services/excerpts";
import { pageQuery } from "@/services/pages";
import { queryClient } from "@/services/queryClient";
import { removalOf } from "@/services/savedFiles/removal";
import { type Cited, hasSource, inReadingOrder } from "@/utils/citations";

/** Opens a citation's page or excerpt on a screen of its own. */
export function useOpenSource(checkId: string): (cited: Cited) => void {
  const { navigate } = useNavigation();
  return ({ finding, reference }) =>
    navigate("DocumentPage", {
      checkId,
      finding: String(finding.number),
      ...(reference !== undefined && { reference: String(reference) }),
    });
}

async function save({ id, checkId }: Report, cited: Cited): Promise<void> {
  const { documentId = "", pageCount } = cited.citation.evidence ?? {};
  if (removalOf(cachedDetail(checkId), documentId, serverNow())) return;
  const page = openingPage(cited.citation);
  await (pageCount
    ? queryClient.prefetchQuery(pageQuery({ checkId, documentId, page }))
    : queryClient.prefetchQuery(excerptQuery(checkId, id, cited)));
}

/** Saves the open finding's pages and excerpts one by one, so that they open at once, and offline. */
export function useSavedSources(report?: Report, finding?: Finding): void {
  // biome-ignore lint/correctness/useExhaustiveDependencies: a tick makes a new report and finding, with the same sources
  useEffect(() => {
    if (!report || !finding?.references.length) return;
    let left = false;
    void (async () => {
      for (const cited of inReadingOrder(finding).filter(hasSource)) {
        if (!left) await save(report, cited);
      }
    })();
    return () => {
      left = true;
    };
  }, [report?.revision, finding?.id]);
}
