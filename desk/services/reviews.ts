// A check that is open in this tab. It lives in memory, outside any screen, so that it outlasts a session that ends.
import type { Box, UploadedDocument } from "@bidcheck/contract";
import type { Draft } from "@bidcheck/contract/desk/drafts";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
  endDraft,
  getDraft,
  getDraftVersion,
  putDraft,
} from "@/api/endpoints/drafts";
import { queryKeys } from "@/constants/queryKeys";
import { session } from "@/lib/session";
import type { Passage } from "@/utils/passage";
import { citationOf, cite, type Edit } from "./draft/edits";
import {
  createDraftSync,
  type DraftSync,
  endOf,
  isUnsaved,
} from "./draft/sync";
import { createVerdicts, type Verdicts } from "./draft/verdicts";
import { type Pane, withShown } from "./panes";
import { queryClient } from "./queryClient";

const SAVE_AFTER_MS = 600;
const POLL_MS = 3000;

export interface Review {
  checkId: string;
  draft: DraftSync;
  verdicts: Verdicts;
  panes: StoreApi<Pane[]>;
  /** Where each citation was selected, by its key, for marking it before the server has answered. */
  selectedBoxes: Map<string, Box[] | undefined>;
  /** The page at which each file was left. */
  lastPages: Map<string, number>;
  edit(edit: Edit): void;
  select(file: UploadedDocument, passage: Passage): void;
  show(file: UploadedDocument, target?: Passage | null, beside?: boolean): void;
  /** Follows the server until the result is called. */
  watch(): () => void;
}

const reviews = new Map<string, Review>();

function createReview(checkId: string, first: Draft): Review {
  const draft = createDraftSync(first, {
    version: () => getDraftVersion(checkId),
    read: () => getDraft(checkId),
    save: (version, content) => putDraft(checkId, version, content),
    end: (version, how) => endDraft(checkId, version, how),
  });
  const verdicts = createVerdicts(
    checkId,
    () => draft.store.getState().saved.content,
  );
  let saving: number | undefined;

  async function exchange(): Promise<void> {
    clearTimeout(saving);
    saving = undefined;
    if (!session.getState().tokens || endOf(draft.store.getState())) return;
    await draft.exchange();
    await verdicts.fill();
  }

  draft.store.subscribe((state, before) => {
    const hasChanged =
      state.content !== before.content || state.saved !== before.saved;
    if (hasChanged && isUnsaved(state))
      saving ??= window.setTimeout(exchange, SAVE_AFTER_MS);
    if (state.saved !== before.saved) verdicts.fill();
    if (state.news === "published" && isUnsaved(state))
      draft.store.setState({ news: null });
    const isGone = endOf(state) !== null;
    if (isGone) reviews.delete(checkId);
    if (isGone || state.saved.revision !== before.saved.revision)
      queryClient.invalidateQueries({ queryKey: queryKeys.check(checkId) });
  });

  const review: Review = {
    checkId,
    draft,
    verdicts,
    panes: createStore<Pane[]>(() => []),
    selectedBoxes: new Map(),
    lastPages: new Map(),
    edit: (edit) => draft.store.setState(edit),
    select(file, passage) {
      const citation = citationOf(file, passage);
      review.selectedBoxes.set(citation.key, passage.boxes);
      review.edit(cite(citation));
      // After the form is painted, since saving serialises the whole draft.
      requestAnimationFrame(() => setTimeout(exchange));
    },
    show: (file, target = null, beside) =>
      review.panes.setState(
        (panes) => withShown(panes, { file, target }, beside),
        true,
      ),
    watch() {
      reviews.set(checkId, review);
      const polling = setInterval(exchange, POLL_MS);
      exchange();
      return () => {
        clearInterval(polling);
        if (!session.getState().ended && !isUnsaved(draft.store.getState()))
          reviews.delete(checkId);
      };
    },
  };
  return review;
}

export async function openReview(checkId: string): Promise<Review> {
  return reviews.get(checkId) ?? createReview(checkId, await getDraft(checkId));
}

function hasUnsavedText(): boolean {
  return [...reviews.values()].some(({ draft }) =>
    isUnsaved(draft.store.getState()),
  );
}

/** Whether all is saved afterwards. The second try sends what the first had to merge. */
export async function saveReviews(): Promise<boolean> {
  for (let tries = 0; tries < 2 && hasUnsavedText(); tries++)
    await Promise.all(
      [...reviews.values()].map(({ draft }) => draft.exchange()),
    );
  return !hasUnsavedText();
}

export function forgetReviews(): void {
  reviews.clear();
}

addEventListener("beforeunload", (event) => {
  if (hasUnsavedText()) event.preventDefault();
});
