// Keeps what is typed in one tab and the server's draft the same.
import type { Draft, DraftContent } from "@bidcheck/contract/desk/drafts";
import {
  contestedKey,
  isSame,
  mergeDrafts,
} from "@bidcheck/contract/desk/mergeDrafts";
import { createStore, type StoreApi } from "zustand/vanilla";
import { isRefusal, isTransient } from "@/api/errors";

export interface DraftState {
  /** The server's, as last heard. */
  saved: Draft;
  /** The same object as `saved.content` unless something is unsaved. */
  content: DraftContent;
  /** The finding that is being written. */
  openKey: string | null;
  /** Why the last exchange with the server failed. */
  failure: unknown;
  /** What has happened, until the reviewer has seen it. */
  news: "published" | "reportChanged" | "draftChanged" | "discarded" | null;
  /** Who made the last change that was not this tab's. */
  changedBy?: string | null;
}

export interface DraftServer {
  version(): Promise<string>;
  read(): Promise<Draft>;
  save(version: string, content: DraftContent): Promise<Draft>;
  end(version: string, how: "publish" | "discard"): Promise<Draft>;
}

export interface DraftSync {
  store: StoreApi<DraftState>;
  /** Saves what is unsaved, or else hears of others' changes. A failure goes into the store. */
  exchange(): Promise<void>;
  end(version: string, how: "publish" | "discard"): Promise<void>;
}

export function isUnsaved({ content, saved }: DraftState): boolean {
  return content !== saved.content;
}

/** The refusal which says that the check was refunded or deleted, and its draft with it. */
export function endOf({ failure }: DraftState): Error | null {
  return isRefusal(failure, "refunded", "not_found") ? failure : null;
}

export function createDraftSync(first: Draft, server: DraftServer): DraftSync {
  const store = createStore<DraftState>(() => ({
    saved: first,
    content: first.content,
    openKey: null,
    failure: null,
    news: first.overtaken ? "reportChanged" : null,
  }));
  /** A save whose outcome is unknown. It is sent again as it was, or it would seem someone else's. */
  let unanswered: DraftContent | undefined;
  /** The version that this tab asked to publish, with no answer. */
  let maybePublished: string | undefined;
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | undefined;

  function inTurn(work: () => Promise<void>): Promise<void> {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  }

  /** `then` is what the content was when the call began, and `now` what has become of that. */
  function adopt(saved: Draft, then: DraftContent, now = saved.content): void {
    const { content: typed, openKey } = store.getState();
    const occasions = [`${saved.version}+`, saved.version];
    const content =
      typed === then ? now : mergeDrafts(then, typed, now, `${saved.version}+`);
    const myVersion = occasions
      .map((occasion) => contestedKey(openKey ?? "", occasion))
      .find((mine) => content.findings.some(({ key }) => key === mine));
    store.setState({
      saved: isSame(content, saved.content) ? { ...saved, content } : saved,
      content,
      openKey: myVersion ?? openKey,
    });
  }

  function hear(theirs: Draft, mine: DraftContent): void {
    const { saved, news } = store.getState();
    // Only publishing the draft both ends it and raises the revision.
    const isMine = maybePublished === saved.version && !theirs.stored;
    if (theirs.revision !== saved.revision)
      store.setState({ news: isMine ? "published" : "reportChanged" });
    else if (saved.stored && !theirs.stored)
      store.setState({ news: "discarded" });
    else if (news !== "reportChanged" && !isSame(theirs.content, mine))
      store.setState({ news: "draftChanged", changedBy: theirs.savedBy });
    adopt(
      theirs,
      mine,
      mergeDrafts(saved.content, mine, theirs.content, theirs.version),
    );
  }

  async function save(): Promise<void> {
    const { saved, content } = store.getState();
    const wasUnanswered = unanswered;
    const sent = unanswered ?? content;
    try {
      adopt(await server.save(saved.version, sent), sent);
    } catch (error) {
      unanswered = isTransient(error) ? sent : wasUnanswered;
      if (!isRefusal(error, "stale_revision")) throw error;
      // What was never stored needs no merge of its own.
      hear(await server.read(), unanswered ?? saved.content);
    }
    unanswered = undefined;
  }

  async function exchange(): Promise<void> {
    waiting = undefined;
    const mustSave = (): boolean =>
      unanswered !== undefined || isUnsaved(store.getState());
    try {
      const { saved } = store.getState();
      if (mustSave()) await save();
      else if ((await server.version()) !== saved.version)
        hear(await server.read(), saved.content);
      if (store.getState().failure) store.setState({ failure: null });
    } catch (failure) {
      store.setState({ failure });
    }
  }

  async function end(
    version: string,
    how: "publish" | "discard",
  ): Promise<void> {
    const { saved } = store.getState();
    try {
      adopt(await server.end(version, how), saved.content);
    } catch (error) {
      if (how === "publish" && isTransient(error)) maybePublished = version;
      throw error;
    }
    store.setState({
      openKey: null,
      news: how === "publish" ? "published" : null,
    });
  }

  return {
    store,
    exchange: () => (waiting ??= inTurn(exchange)),
    end: (version, how) => inTurn(() => end(version, how)),
  };
}
