import { english } from "@bidcheck/catalogue/en";
import { categorySchema, foldText } from "@bidcheck/contract";
import type * as z from "zod";
import type { Path } from "../json";

export interface Problem {
  /** Into the request's body, such as ["findings", 3, "page"]. */
  path: Path;
  message: string;
}

/** A report as its reviewer wrote it, in whatever format. */
export interface Draft {
  /** Shaped like the request's body, and not yet checked. */
  body: { findings: unknown[]; [field: string]: unknown };
  /** What a sheet says of itself, and what is wrong with its layout. */
  sheet?: { orderRefs: string[]; problems: Problem[] };
  /** The problem as a line that leads the reviewer to its place. */
  describe(problem: Problem): string;
}

/** A header or a category, whatever its case, spacing or punctuation. */
export function plainName(name: string): string {
  return foldText(name).replace(/[^a-z\d]/g, "");
}

const CATEGORY_BY_NAME = new Map(
  categorySchema.options.flatMap((category) => {
    const { name, nameOfOne } = english.terms.categories[category];
    return [category, name, nameOfOne].map(
      (known) => [plainName(known), category] as const,
    );
  }),
);

export function categoryNamed(text: string): string | undefined {
  return CATEGORY_BY_NAME.get(plainName(text));
}

const YES = /^(?:yes|y|true|1|x|da|adevarat|tacno|[☒☑✓✔])$/;
const NO = /^(?:no|n|false|0|nu|ne|fals|netacno|☐|)$/;

/** Each reader leaves text that it does not understand as it is, for the schema to refuse. */
export function readNumber(text: string): unknown {
  if (text.trim() === "") return null;
  // Not three zeros: "1.000" is a thousand in both countries.
  const digits = /^(\d+)(?:\.|[.,]00?)?$/.exec(foldText(text).trim())?.[1];
  return digits ? Number(digits) : text;
}

export function readYesOrNo(text: string): unknown {
  const plain = foldText(text).trim();
  if (YES.test(plain)) return true;
  return NO.test(plain) ? undefined : text;
}

const nullIfEmpty = (text: string): unknown => (text.trim() ? text : null);

const READERS = new Map<string, (text: string) => unknown>([
  ["category", (text) => categoryNamed(text) ?? text],
  ["page", readNumber],
  ["number", readNumber],
  ["quote", nullIfEmpty],
  ["documentId", nullIfEmpty],
  ["keepTick", readYesOrNo],
  ["unverified", readYesOrNo],
]);

/** Turns the typed text of a finding or a reference into the values that it means. */
export function readFinding(written: unknown): unknown {
  if (typeof written !== "object" || written === null) return written;
  return Object.fromEntries(
    Object.entries(written).map(([field, value]) => {
      if (field === "references" && Array.isArray(value))
        return [field, value.map(readFinding)];
      const read = READERS.get(field);
      return [field, read && typeof value === "string" ? read(value) : value];
    }),
  );
}

const EXPECTED: Record<string, string> = {
  string: "Must be text",
  number: "Must be one whole number, in digits alone",
  int: "Must be one whole number, in digits alone",
  boolean: "Must be yes or no",
  array: "Must be a list in [ ]",
  object: "Must be an object in { }",
};

function plainMessage(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return "Is missing";
  if (issue.code === "invalid_type") return EXPECTED[issue.expected];
  if (issue.code === "invalid_format")
    return "Must be an id from `bidcheck show`";
  if (issue.code === "invalid_value")
    return `Must be one of: ${Object.values(english.terms.categories)
      .map(({ nameOfOne }) => nameOfOne)
      .join(", ")}`;
}

export function fieldProblems(schema: z.ZodType, body: unknown): Problem[] {
  const issues = schema.safeParse(body, { error: plainMessage }).error?.issues;
  return (issues ?? []).flatMap((issue) => {
    const path = issue.path as Path;
    return issue.code === "unrecognized_keys"
      ? issue.keys.map((key) => ({
          path: [...path, key],
          message: "Is not a known field",
        }))
      : { path, message: issue.message };
  });
}
