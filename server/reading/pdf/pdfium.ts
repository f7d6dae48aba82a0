import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { createContext, Script } from "node:vm";
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";
import type { FileInPieces } from "../../infra/workers/scratchFile";
import { respellCommaLetters } from "./commaLetters";
import { installFonts } from "./fonts";

export type Pdfium = WrappedPdfiumModule & {
  pdfium: { HEAPU8: Uint8Array; HEAPF32: Float32Array; HEAPF64: Float64Array };
};

interface OpenDocument {
  lib: Pdfium;
  document: number;
  /** A few bytes of PDFium's memory, for the results that it returns through pointers. */
  scratch: number;
}

export interface OpenPage extends OpenDocument {
  /** What draws form fields and visible signatures, and knows their values. */
  form: number;
  index: number;
  page: number;
}

interface PdfFacts {
  /** 0 for a locked or damaged file. */
  pageCount: number;
  isLocked: boolean;
  /** Only Adobe's reader can lay such a form out. Its pages are a notice that says so. */
  isDynamicForm: boolean;
}

interface LoadedPdf extends OpenDocument {
  facts: PdfFacts;
  form?: number;
}

export interface Pdf extends PdfFacts {
  /** Null where the page does not exist, is damaged or passes a limit. */
  withPage<T>(page: number, use: (page: OpenPage) => T): Promise<T | null>;
}

/** A flag for drawing a page with its stamps, signatures and form fields. */
export const WITH_ANNOTATIONS = 0x01;

const PASSWORD_ERROR = 4;
const DYNAMIC_XFA = 2;
export const SCRATCH_BYTES = 64;
/** After this many pages have broken PDFium or passed a limit, the rest is not tried. */
const MAX_FAULTS = 3;
/** A step that had less of a processor than this was starved, not slow. */
const FAIR_PROCESSOR_SHARE = 0.5;

const stepContext = createContext({ step: undefined });
const callStep = new Script("step()");
let compiled: Promise<WebAssembly.Module> | undefined;

/** Once for a process. The code holds nothing of a document. */
export function compilePdfium(): Promise<WebAssembly.Module> {
  compiled ??= readFile(
    createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm"),
  ).then((file) => WebAssembly.compile(file));
  return compiled;
}

/** Null when the file made the step crash, run out of memory or run out of time. */
function runStep<T>(step: () => T, timeout: number): T | null {
  const before = process.cpuUsage();
  try {
    // Only a script's timeout can interrupt a synchronous call into WebAssembly.
    stepContext.step = step;
    return callStep.runInContext(stepContext, { timeout });
  } catch (error) {
    const { code, name } = error as NodeJS.ErrnoException;
    if (code === "ERR_SCRIPT_EXECUTION_TIMEOUT") {
      const { user, system } = process.cpuUsage(before);
      if ((user + system) / 1000 >= timeout * FAIR_PROCESSOR_SHARE) return null;
    }
    // A trap or abort in WebAssembly, or its stack overflowing.
    if (name === "RuntimeError" || name === "RangeError") return null;
    throw error;
  } finally {
    stepContext.step = undefined;
  }
}

function openInMemory(lib: Pdfium, bytes: Uint8Array): number {
  const start = lib.pdfium.wasmExports.malloc(bytes.length);
  if (!start) throw new Error("PDFium has no memory for the file");
  lib.pdfium.HEAPU8.set(bytes, start);
  return lib.FPDF_LoadMemDocument(start, bytes.length, "");
}

function openInPieces(lib: Pdfium, file: FileInPieces): number {
  const { pdfium } = lib;
  const getBlock = (
    _: number,
    position: number,
    target: number,
    length: number,
  ): number => {
    pdfium.HEAPU8.set(file.read(position, length), target);
    return 1;
  };
  // FPDF_FILEACCESS: the length, the reading function, and a parameter for it.
  const fields = Uint32Array.of(
    file.length,
    pdfium.addFunction(getBlock, "iiiii"),
    0,
  );
  const access = pdfium.wasmExports.malloc(fields.byteLength);
  pdfium.HEAPU8.set(new Uint8Array(fields.buffer), access);
  return lib.FPDF_LoadCustomDocument(access, "");
}

// Each document gets an instance of its own, so that nothing of one file can reach another.
async function load(
  file: Uint8Array | FileInPieces,
  stepMs: number,
): Promise<LoadedPdf | null> {
  const code = await compilePdfium();
  const lib = (await init({
    instantiateWasm(imports, receive) {
      const instance = new WebAssembly.Instance(code, imports);
      receive(instance);
      return instance.exports;
    },
  })) as Pdfium;
  lib.PDFiumExt_Init();
  installFonts(lib);
  const scratch = lib.pdfium.wasmExports.malloc(SCRATCH_BYTES);

  return runStep(() => {
    const document =
      "read" in file ? openInPieces(lib, file) : openInMemory(lib, file);
    const isLocked = !document && lib.FPDF_GetLastError() === PASSWORD_ERROR;
    const pageCount = lib.FPDF_GetPageCount(document);
    const isDynamicForm = lib.FPDF_GetFormType(document) === DYNAMIC_XFA;
    return {
      lib,
      document,
      scratch,
      facts: { pageCount, isLocked, isDynamicForm },
    };
  }, stepMs);
}

function onPage<T>(
  loaded: LoadedPdf,
  index: number,
  use: (page: OpenPage) => T,
): T | null {
  const { lib, document, scratch } = loaded;
  loaded.form ??= lib.PDFiumExt_InitFormFillEnvironment(
    document,
    lib.PDFiumExt_OpenFormFillInfo(),
  );
  const { form } = loaded;
  const page = lib.FPDF_LoadPage(document, index);
  if (!page) return null;
  const open = { lib, document, scratch, form, index, page };
  respellCommaLetters(open);
  lib.FORM_OnAfterLoadPage(page, form);
  const value = use(open);
  lib.FORM_OnBeforeClosePage(page, form);
  lib.FPDF_ClosePage(page);
  return value;
}

export async function openPdf(
  file: Uint8Array | FileInPieces,
  stepMs: number,
): Promise<Pdf> {
  let open = await load(file, stepMs);
  const facts = open?.facts ?? {
    pageCount: 0,
    isLocked: false,
    isDynamicForm: false,
  };
  let faults = 0;

  return {
    ...facts,
    async withPage(number, use) {
      const exists =
        Number.isInteger(number) && number >= 1 && number <= facts.pageCount;
      if (!exists || faults >= MAX_FAULTS) return null;
      open ??= await load(file, stepMs);
      const loaded = open;
      const done =
        loaded &&
        runStep(() => ({ value: onPage(loaded, number - 1, use) }), stepMs);
      if (done) return done.value;
      // An interrupted instance cannot be trusted again.
      open = null;
      faults += 1;
      return null;
    },
  };
}
