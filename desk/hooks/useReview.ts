import type { UploadedDocument } from "@bidcheck/contract";
import type { ProviderCheckDetail } from "@bidcheck/contract/desk/checks";
import { createContext, use, useMemo } from "react";
import { useStore } from "zustand";
import type { DraftState } from "@/services/draft/sync";
import type { VerdictOf } from "@/services/draft/verdicts";
import type { Review } from "@/services/reviews";
import { type LabelledFinding, labelFindings } from "@/utils/findingLabels";

export interface OpenReview extends Review {
  check: ProviderCheckDetail;
  /** Those that have not been removed. */
  files: UploadedDocument[];
}

export const ReviewContext = createContext<OpenReview | null>(null);

export function useReview(): OpenReview {
  return use(ReviewContext) as OpenReview;
}

export function useDraft<Part>(part: (state: DraftState) => Part): Part {
  return useStore(useReview().draft.store, part);
}

export function useIsCorrection(): boolean {
  return useDraft(({ saved }) => saved.revision > 0);
}

export function useFindings(): LabelledFinding[] {
  const content = useDraft((state) => state.content);
  const isCorrection = useIsCorrection();
  return useMemo(
    () => labelFindings(content, isCorrection),
    [content, isCorrection],
  );
}

export function useVerdicts(): VerdictOf {
  return useStore(useReview().verdicts.store).verdictOf;
}
