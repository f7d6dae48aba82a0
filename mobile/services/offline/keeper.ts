// Brings one report's parts onto the device. What it says comes from the store, never from memory of a download.

import pLimit from "p-limit";
import type { Part } from "./parts";

/** Why a part is missing, the gravest first. `browser`: it would not store the app's own files. */
const PROBLEMS = ["storage", "connection", "server", "browser"] as const;
export type Problem = (typeof PROBLEMS)[number];

export interface OfflineCopy {
  state: "saving" | "saved" | Problem;
  /** From 0 to 1. */
  progress: number;
  bytes: number;
  /** How many parts the server does not have to give. */
  leftOut: number;
}

export interface Errand {
  /** Undefined once the report is no longer to be kept. */
  plan(): Promise<{ parts: Part[]; leftOut: number } | undefined>;
  /** Deals with a failed download. No problem means that the next plan leaves the part out. */
  onFailure(part: Part, error: unknown): Promise<Problem | undefined>;
  show(copy: OfflineCopy): void;
}

export interface Keeper {
  /** Looks at the store anew, and fetches what is missing and has not failed. Never rejects. */
  review(): Promise<void>;
  /** The same, with another try for what has failed. */
  retry(): Promise<void>;
  /** Gives the work that is still under way, if there is any. */
  end(): Promise<void> | undefined;
}

/** For all reports together, so that the page being read never waits behind many. */
const limit = pLimit(2);
const FAILURES_PER_DOCUMENT = 3;

const sizeOf = (part: Part): Promise<number | undefined> =>
  part.storedSize().catch(() => undefined);

export function createKeeper(errand: Errand): Keeper {
  let failures: { part: Part; problem: Problem }[] = [];
  let asked: "review" | "retry" | undefined;
  let ended = false;
  let running: Promise<void> | undefined;

  function isWorthTrying({ key, documentId }: Part): boolean {
    const barred = failures.some(
      ({ part, problem }) =>
        part.key === key || problem === "connection" || problem === "storage",
    );
    const alike = failures.filter(({ part }) => part.documentId === documentId);
    return !barred && alike.length < FAILURES_PER_DOCUMENT;
  }

  /** Gives its size, once it is in the store. */
  async function bring(part: Part): Promise<number | undefined> {
    let problem: Problem | undefined;
    try {
      await part.download();
      const size = await sizeOf(part);
      if (size !== undefined) return size;
      problem = part.kind === "app" ? "browser" : "storage";
    } catch (error) {
      problem = ended ? undefined : await errand.onFailure(part, error);
    }
    if (problem) failures.push({ part, problem });
    return undefined;
  }

  async function round(): Promise<void> {
    const plan = await errand.plan();
    if (!plan) return;
    const { parts, leftOut } = plan;
    const sizes = await Promise.all(parts.map(sizeOf));
    const missing = parts.filter((_, index) => sizes[index] === undefined);
    let stored = parts.length - missing.length;
    let bytes = sizes.reduce((sum: number, size = 0) => sum + size, 0);
    const show = (state: OfflineCopy["state"]): void => {
      const progress = stored / parts.length;
      if (!ended) errand.show({ state, progress, bytes, leftOut });
    };

    failures = failures.filter(({ part }) =>
      missing.some(({ key }) => key === part.key),
    );
    if (!missing.some(isWorthTrying)) {
      const problems = failures.map(({ problem }) => problem);
      const gravest = PROBLEMS.find((one) => problems.includes(one));
      // News that came while the store was read may have changed the plan.
      if (!asked) show(gravest ?? "saved");
      return;
    }

    show("saving");
    await limit.map(missing, async (part) => {
      if (ended || asked || !isWorthTrying(part)) return;
      const size = await bring(part);
      if (size === undefined) return;
      stored += 1;
      bytes += size;
      show("saving");
    });
    asked ??= "review";
  }

  async function work(): Promise<void> {
    do {
      if (asked === "retry") failures = [];
      asked = undefined;
      await round();
    } while (asked && !ended);
    running = undefined;
  }

  function ask(what: typeof asked): Promise<void> {
    asked = what;
    running ??= work();
    return running;
  }

  return {
    review: () => ask(asked ?? "review"),
    retry: () => ask("retry"),
    end() {
      ended = true;
      return running;
    },
  };
}
