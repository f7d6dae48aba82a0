import {
  findNodeAtLocation,
  type Node,
  type ParseError,
  parseTree,
  printParseErrorCode,
} from "jsonc-parser";
import { OperatorError } from "../infra/errors";

export type Path = (string | number)[];

const QUOTE_ADVICE = 'Inside a text, write a quotation mark as \\"';

const SYNTAX_FAULTS: Partial<
  Record<ReturnType<typeof printParseErrorCode>, string>
> = {
  InvalidSymbol: `Text stands outside straight quotation marks. ${QUOTE_ADVICE}`,
  UnexpectedEndOfString: `A text does not end on its line. ${QUOTE_ADVICE}`,
  InvalidEscapeCharacter: "Write a backslash twice",
  InvalidCharacter: "Write a tab as \\t",
  InvalidCommentToken: "JSON has no comments",
  CommaExpected: `A comma is missing before this. ${QUOTE_ADVICE}`,
  ColonExpected: "A colon is missing",
  ValueExpected: "A value is missing, or a comma too many stands before this",
  PropertyNameExpected:
    "A name is missing, or a comma too many stands before this",
  CloseBraceExpected: "A closing } is missing",
  CloseBracketExpected: "A closing ] is missing",
  EndOfFileExpected: "Something follows the end",
};

/** Offsets become lines and columns by binary search, as a file may hold thousands of faults. */
function placesIn(text: string): (offset: number) => [number, number] {
  const starts = [0];
  for (const { index, 0: end } of text.matchAll(/\r\n?|\n/g))
    starts.push(index + end.length);
  return (offset) => {
    let [low, high] = [0, starts.length];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if ((starts[middle] ?? 0) <= offset) low = middle;
      else high = middle;
    }
    return [low + 1, offset - (starts[low] ?? 0) + 1];
  };
}

/** One fault a line. Those on the line after a fault are its echo. */
function describeSyntaxFaults(text: string): string[] {
  const errors: ParseError[] = [];
  parseTree(text, errors, { disallowComments: true });
  const placeOf = placesIn(text);
  let previous = -1;
  return errors.flatMap(({ error, offset }) => {
    const [line, column] = placeOf(offset);
    const isEcho = line <= previous + 1;
    previous = line;
    const fault = SYNTAX_FAULTS[printParseErrorCode(error)] ?? "Is malformed";
    return isEcho ? [] : `Line ${line}, column ${column}: ${fault}`;
  });
}

export function parseJsonText(name: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new OperatorError(
      [`${name} is not valid JSON.`, ...describeSyntaxFaults(text)].join("\n"),
    );
  }
}

/** The line of a value, or of the nearest one around it that exists. */
export function linesIn(text: string): (path: Path) => number {
  const root = parseTree(text) as Node;
  const placeOf = placesIn(text);
  const nodeAt = (path: Path): Node =>
    findNodeAtLocation(root, path) ?? nodeAt(path.slice(0, -1));
  return (path) => placeOf(nodeAt(path).offset)[0];
}
