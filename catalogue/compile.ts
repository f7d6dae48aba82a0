/** One sentence for each of a language's CLDR plural categories, chosen by `count`. */
interface Plural {
  readonly one: string;
  readonly few?: string;
  readonly other: string;
}

type Placeholders<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type Values<Text> = Record<Placeholders<Text>, string | number>;

/** English entries as the code uses them: a sentence with placeholders becomes a function. */
export type Compiled<Entry> = Entry extends string
  ? [Placeholders<Entry>] extends [never]
    ? string
    : (values: Values<Entry>) => string
  : Entry extends Plural
    ? (values: Values<Entry["other"]> & { count: number }) => string
    : { readonly [Key in keyof Entry]: Compiled<Entry[Key]> };

/** The shape of an English topic in Romanian or Serbian, which both have a `few` form. */
export type Translation<Entry> = Entry extends string
  ? string
  : Entry extends Plural
    ? Required<Plural>
    : { readonly [Key in keyof Entry]: Translation<Entry[Key]> };

export interface Grammar {
  pluralOf: (count: number) => keyof Plural;
  /** Applied before any value is filled in. */
  respell?: (text: string) => string;
}

export const PLACEHOLDER = /\{(\w+)\}/g;

export const isPlural = (entry: object): entry is Plural =>
  "one" in entry && "other" in entry;

type AnyValues = Record<string, string | number>;

function fill(text: string, values: AnyValues): string {
  return text.replace(PLACEHOLDER, (_, name: string) => String(values[name]));
}

function compileEntry(entry: string | object, grammar: Grammar): unknown {
  const { pluralOf, respell = (text) => text } = grammar;
  if (typeof entry === "string") {
    const text = respell(entry);
    return text.match(PLACEHOLDER)
      ? (values: AnyValues) => fill(text, values)
      : text;
  }
  if (isPlural(entry)) {
    return (values: AnyValues & { count: number }) =>
      fill(respell(entry[pluralOf(values.count)] ?? entry.other), values);
  }
  return Object.fromEntries(
    Object.entries(entry).map(([key, inner]) => [
      key,
      compileEntry(inner, grammar),
    ]),
  );
}

export function compile<English extends object>(
  topics: English | Translation<English>,
  grammar: Grammar,
): Compiled<English> {
  return compileEntry(topics, grammar) as Compiled<English>;
}
