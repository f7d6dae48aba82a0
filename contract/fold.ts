const CYRILLIC = "абвгдђежзијклљмнњопрстћуфхцчџш";
const LATIN = "a b v g d đ e ž z i j k l lj m n nj o p r s t ć u f h c č dž š";

/** Each small letter of Serbian Cyrillic, as the Latin script spells it. */
export const LATIN_OF = new Map(
  LATIN.split(" ").map((latin, at) => [CYRILLIC.charAt(at), latin]),
);

const MARKS = /[\u0300-\u036f]/g;
const FOREIGN_TO_ASCII = /[\u00f0\u0111\u0430-\u045f]/g;

// The Latin letters that NFKD leaves alone, and Serbian Cyrillic as Latin without diacritics.
const LETTERS: Record<string, string> = { đ: "dj", ð: "dj" };
for (const [cyrillic, latin] of LATIN_OF) LETTERS[cyrillic] = foldText(latin);

/** Text for comparing, blind to case, diacritics, ligatures and Serbian script. Never shown. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(MARKS, "")
    .replace(FOREIGN_TO_ASCII, (letter) => LETTERS[letter] ?? letter);
}
