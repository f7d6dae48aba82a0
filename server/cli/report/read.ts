import { extensionOf } from "@bidcheck/contract";
import { OperatorError } from "../../infra/errors";
import { readBytes, textOf } from "../files";
import { linesIn, parseJsonText } from "../json";
import { recordName } from "../records";
import { oneLine } from "../terminal";
import { type Draft, readFinding, readNumber } from "./draft";
import { draftFromSheet } from "./fromSheet";

const SPREADSHEETS = ["xlsx", "xlsm", "xls", "ods", "numbers"];

function draftFromJson(name: string, text: string): Draft {
  const content = parseJsonText(name, text);
  const isList = Array.isArray(content);
  const { findings, revision, ...rest } = isList
    ? { findings: content }
    : Object(content);
  if (!Array.isArray(findings))
    throw new OperatorError(`${name} must hold { "findings": [ … ] }.`);
  let lineOf: ReturnType<typeof linesIn> | undefined;
  return {
    body: {
      ...rest,
      ...(revision !== undefined && {
        revision:
          typeof revision === "string" ? readNumber(revision) : revision,
      }),
      findings: findings.map(readFinding),
    },
    describe({ path, message }) {
      lineOf ??= linesIn(text);
      const [, index, ...field] = path;
      const place =
        typeof index === "number"
          ? [
              recordName("Finding", index + 1, findings[index], "title"),
              ...field,
            ]
          : path;
      const line = lineOf(isList ? path.slice(1) : path);
      return oneLine(`${[...place, message].join(": ")} (line ${line})`);
    },
  };
}

/** By the file's ending. Any other, and standard input, is JSON. */
export async function readDraft(
  path: string,
  correcting: boolean,
): Promise<Draft> {
  const bytes = await readBytes(path);
  const extension = extensionOf(path);
  if (SPREADSHEETS.includes(extension)) {
    const { readXlsx } = await import("./xlsx");
    if (!extension.startsWith("xls"))
      throw new OperatorError(`Save ${path} as XLSX first.`);
    return draftFromSheet(path, await readXlsx(path, bytes), correcting);
  }
  const text = textOf(path, bytes);
  if (extension !== "csv" && extension !== "tsv")
    return draftFromJson(path, text);
  const { readCsv } = await import("./csv");
  return draftFromSheet(
    path,
    [{ name: path, rows: readCsv(path, text) }],
    correcting,
  );
}
