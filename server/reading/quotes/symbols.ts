export const EMPTY_BOX = "☐";
export const CROSSED_BOX = "☒";
export const TICKED_BOX = "☑";
/** Stands for ink that could not be read. No quote passes over it. */
export const UNREAD = "\ufffd";

/** Word gives a symbol font's characters the codes from here on. */
const SYMBOL_CODES = 0xf000;

function boxes(
  empty: number[],
  crossed: number[],
  ticked: number[],
): Map<number, string> {
  return new Map([
    ...empty.map((code) => [code, EMPTY_BOX] as const),
    ...crossed.map((code) => [code, CROSSED_BOX] as const),
    ...ticked.map((code) => [code, TICKED_BOX] as const),
  ]);
}

const WINGDINGS = boxes([0x6f, 0x70, 0x71, 0x72, 0xa8], [0x78, 0xfd], [0xfe]);
const WINGDINGS_2 = boxes([0x2a, 0x30, 0x35, 0xa3], [0x51, 0x53, 0x54], [0x52]);
const UNICODE = boxes(
  [
    0x25a1, 0x25a2, 0x25fb, 0x274f, 0x2750, 0x2751, 0x2752, 0x2b1c, 0x1f78e,
    0x1f78f,
  ],
  [0x22a0, 0x2327, 0x1f5f5, 0x1f5f7],
  [0x2705, 0x1f5f9],
);

/** The tick box that a symbol font draws for this character code, if it draws one. */
export function tickOf(fontName: string, code: number): string | undefined {
  const isPrivate = code >= SYMBOL_CODES;
  const slot = isPrivate ? code - SYMBOL_CODES : code;
  if (/wingdings.?2/i.test(fontName)) return WINGDINGS_2.get(slot);
  if (/wingdings.?3|webdings|(?<!open)symbol/i.test(fontName)) return undefined;
  // Converters keep Wingdings' codes and change the font.
  return isPrivate || /wingdings/i.test(fontName)
    ? WINGDINGS.get(slot)
    : undefined;
}

/** Whether `tickOf` is worth asking, which takes a look at the font. */
export function mayBeTick(code: number): boolean {
  const slot = code >= SYMBOL_CODES ? code - SYMBOL_CODES : code;
  return WINGDINGS.has(slot) || WINGDINGS_2.has(slot);
}

/** Spells the look-alikes of the three tick boxes as those. */
export function evenOutBoxes(text: string): string {
  return text.replace(
    /[\p{So}\p{Sm}]/gu,
    (symbol) => UNICODE.get(symbol.codePointAt(0) ?? 0) ?? symbol,
  );
}

/** A quote copied from a viewer keeps a symbol font's codes, and loses the font. */
export function nameCopiedBoxes(quote: string): string {
  return quote.replace(
    /\p{Co}/gu,
    (symbol) => tickOf("", symbol.charCodeAt(0)) ?? symbol,
  );
}

export function hasBox(text: string): boolean {
  return /[☐☑☒]/.test(text);
}

/** A tick box or unread ink: what must stay between its neighbours in every reading order. */
export function isMark(text: string): boolean {
  return /^[☐☑☒\ufffd]+$/.test(text);
}
