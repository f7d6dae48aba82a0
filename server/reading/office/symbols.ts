// Symbol fonts put pictures in the slots of letters: þ in Wingdings is a ticked box.

function table(slots: string, signs: string): Map<string, string> {
  return new Map([...slots].map((slot, at) => [slot, signs[at] ?? ""]));
}

const FONTS = new Map([
  ["wingdings", table("opqr¨xýþûü", "☐☐☐☐☐☒☒☑✗✓")],
  ["wingdings 2", table("£*0QRSTOP", "☐☐☐☒☑☒☒✗✓")],
  ["wingdings 3", table("", "")],
  ["webdings", table("cgar", "☐☒✓✗")],
  ["symbol", table("£³´¸¹·¾abdglmpDFfW", "≤≥×÷≠•—αβδγλμπΔΦφΩ")],
]);

/** The text as it looks in `font`. A picture that says nothing becomes a bullet. */
export function shownIn(font: string | undefined, text: string): string {
  const name = font?.toLowerCase() ?? "";
  const signs = FONTS.get(name);
  if (!signs) return text;
  return text.replace(/[!-\u00ff\uf020-\uf0ff]/g, (stored) => {
    const slot = String.fromCharCode(stored.charCodeAt(0) & 0xff);
    // Symbol has digits and punctuation in their usual places.
    const isItself = name === "symbol" || slot === " ";
    return signs.get(slot) ?? (isItself ? slot : "•");
  });
}

export function tickBox(ticked: boolean): string {
  return ticked ? "☒" : "☐";
}

/** Raised digits get characters of their own, so that 10² is never read as 102. */
export function raised(text: string): string {
  return text.replace(/\d/g, (digit) => "⁰¹²³⁴⁵⁶⁷⁸⁹"[Number(digit)] ?? digit);
}
