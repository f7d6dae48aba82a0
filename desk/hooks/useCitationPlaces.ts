import {
  citationsOf,
  type DraftCitation,
  type DraftFinding,
} from "@bidcheck/contract/desk/drafts";
import { useMemo } from "react";
import { openFinding } from "@/services/draft/edits";
import type { Passage } from "@/utils/passage";
import { useReview, useVerdicts } from "./useReview";

interface CitationPlaces {
  passageOf(citation: DraftCitation): Passage;
  goTo(citation: DraftCitation): void;
  /** Opens it for writing, with its own place and its requirement on screen. */
  open(finding: DraftFinding): void;
}

export function useCitationPlaces(): CitationPlaces {
  const { files, selectedBoxes, show, edit } = useReview();
  const verdictOf = useVerdicts();
  return useMemo(() => {
    function passageOf(citation: DraftCitation): Passage {
      const { key, page, quote, at, area } = citation;
      const { boxes, sheet, cell } = verdictOf(citation)?.evidence ?? {};
      return {
        page,
        quote: quote || null,
        at: at ?? (sheet && cell ? { sheet, cell } : undefined),
        boxes: boxes ?? selectedBoxes.get(key) ?? (area ? [area] : []),
      };
    }
    function goTo(citation: DraftCitation): void {
      const file = files.find(({ id }) => id === citation.documentId);
      if (file) show(file, passageOf(citation));
    }
    function open(finding: DraftFinding): void {
      edit(openFinding(finding.key));
      citationsOf(finding)
        .filter(({ kind }) => kind !== "also")
        .reverse()
        .forEach(goTo);
    }
    return { passageOf, goTo, open };
  }, [files, selectedBoxes, show, edit, verdictOf]);
}
