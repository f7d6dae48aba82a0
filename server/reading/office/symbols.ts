// Symbol fonts put pictures in the slots of letters: þ in Wingdings is a ticked box.
import { STROKE } from "@bidcheck/contract";
import {
  CROSSED_BOX,
  EMPTY_BOX,
  nameCopiedBoxes,
  tickOf,
} from "../quotes/symbols";

function table(slots: string, signs: string): Map<string, string> {
  return new Map([...slots].map((slot, at) => [slot, signs[at] ?? ""]));
}

/** What each has besides the tick boxes of `tickOf`. */
const FONTS = new Map([
  ["wingdings", table("ûü", "✗✓")],
  ["wingdings 2", table("OP", "✗✓")],
  ["wingdings 3", table("", "")],
  ["webdings", table("cgar", "☐☒✓✗")],
  ["symbol", table("£³´¸¹·¾abdglmpDFfW", "≤≥×÷≠•—αβδγλμπΔΦφΩ")],
]);

/** The text as it looks in `font`. A picture that says nothing becomes a bullet. */
export function shownIn(font: string | undefined, text: string): string {
  const name = font?.toLowerCase() ?? "";
  const signs = FONTS.get(name);
  // Converters keep Wingdings' codes and change the font.
  if (!signs) return nameCopiedBoxes(text);
  return text.replace(/[!-\u00ff\uf020-\uf0ff]/g, (stored) => {
    const slot = String.fromCharCode(stored.charCodeAt(0) & 0xff);
    // Symbol has digits and punctuation in their usual places.
    const isItself = name === "symbol" || slot === " ";
    return (
      tickOf(name, slot.charCodeAt(0)) ??
      signs.get(slot) ??
      (isItself ? slot : "•")
    );
  });
}

export function tickBox(ticked: boolean): string {
  return ticked ? CROSSED_BOX : EMPTY_BOX;
}

/** Raised digits get characters of their own, so that 10² is never read as 102. */
export function raised(text: string): string {
  return text.replace(/\d/g, (digit) => "⁰¹²³⁴⁵⁶⁷⁸⁹"[Number(digit)] ?? digit);
}

/** Struck-out words must not pass for standing ones. Matching ignores the stroke. */
export function struckOut(text: string): string {
  return text.replace(/[\p{L}\p{N}\p{P}\p{Sc}]/gu, `$&${STROKE}`);
}

export interface TextLook {
  font?: string;
  raised?: boolean;
  struck?: boolean;
}

export function styled(text: string, look: TextLook): string {
  const shown = shownIn(look.font, text);
  const placed = look.raised ? raised(shown) : shown;
  return look.struck ? struckOut(placed) : placed;
}
