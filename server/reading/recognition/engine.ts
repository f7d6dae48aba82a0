import { copyFile, mkdtemp, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  createWorker,
  type Line,
  OEM,
  type PSM,
  type Worker,
} from "tesseract.js";
import type { Grey } from "./grey";

/**
 * Croatian reads Serbian in Latin script: it has the same letters, and its data is on npm.
 * Tesseract fails to load whatever follows "srp" in a list, so that always stands last.
 */
const LANGUAGES = ["ron", "hrv", "srp"] as const;
export type Language = (typeof LANGUAGES)[number];

export type ReadLines = (
  picture: Grey,
  languages: Language[],
  layout: PSM,
) => Promise<Line[]>;

interface Tesseract {
  thread: Worker;
  languages: string;
}

/** Starting takes as long as half a page, so it serves one page after another until the process ends. */
let idle: Tesseract | undefined;

async function start(): Promise<Tesseract> {
  // Tesseract.js takes all languages from one folder, and downloads them if it is given none.
  const langPath = await mkdtemp(join(tmpdir(), "tesseract-languages-"));
  const { resolve } = createRequire(import.meta.url);
  try {
    for (const language of LANGUAGES) {
      const file = `${language}.traineddata.gz`;
      await copyFile(
        resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${file}`),
        join(langPath, file),
      );
    }
    const languages = LANGUAGES.join("+");
    // A failed call rejects. Without a handler it would end the process too.
    const options = { langPath, cacheMethod: "none", errorHandler: () => {} };
    return {
      thread: await createWorker(languages, OEM.LSTM_ONLY, options),
      languages,
    };
  } finally {
    await rm(langPath, { recursive: true, force: true });
  }
}

/** A PGM file, which needs no encoding. */
function asFile({ pixels, width, height }: Grey): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

/** A call to a thread that has been ended would end the process, so none is made once `overtime` is set. */
function readerOf(tesseract: Tesseract, overtime: AbortSignal): ReadLines {
  const { thread } = tesseract;
  return async (picture, languages, layout) => {
    overtime.throwIfAborted();
    if (tesseract.languages !== languages.join("+")) {
      tesseract.languages = languages.join("+");
      await thread.reinitialize(tesseract.languages);
      overtime.throwIfAborted();
    }
    await thread.setParameters({
      tessedit_pageseg_mode: layout,
      user_defined_dpi: "300",
      // Evening out the light leaves no white on black to try.
      tessedit_do_invert: "0",
    });
    overtime.throwIfAborted();
    const { data } = await thread.recognize(
      asFile(picture),
      {},
      { text: false, blocks: true },
    );
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines);
  };
}

/** Throws when `limitMs` have passed. */
export async function withTesseract<T>(
  limitMs: number,
  use: (read: ReadLines) => Promise<T>,
): Promise<T> {
  const warm = idle;
  idle = undefined;
  const tesseract = warm ?? (await start());
  const overtime = new AbortController();
  let deadline: NodeJS.Timeout | undefined;
  try {
    const result = await new Promise<T>((resolve, reject) => {
      deadline = setTimeout(
        () => reject(new Error("Recognition ran out of time")),
        limitMs,
      );
      use(readerOf(tesseract, overtime.signal)).then(resolve, reject);
    });
    idle = tesseract;
    return result;
  } catch (error) {
    overtime.abort();
    await tesseract.thread.terminate();
    throw error;
  } finally {
    clearTimeout(deadline);
  }
}
