// Serbian Cyrillic as Latin without diacritics, and the Latin letters that NFKD leaves alone.
const LETTERS: Readonly<Record<string, string>> = {
  а: "a",
  б: "b",
  в: "v",
  г: "g",
  д: "d",
  ђ: "dj",
  е: "e",
  ж: "z",
  з: "z",
  и: "i",
  ј: "j",
  к: "k",
  л: "l",
  љ: "lj",
  м: "m",
  н: "n",
  њ: "nj",
  о: "o",
  п: "p",
  р: "r",
  с: "s",
  т: "t",
  ћ: "c",
  у: "u",
  ф: "f",
  х: "h",
  ц: "c",
  ч: "c",
  џ: "dz",
  ш: "s",
  đ: "dj",
  ð: "dj",
};

const MARKS = /[\u0300-\u036f]/g;
const FOREIGN_TO_ASCII = /[\u00f0\u0111\u0430-\u045f]/g;

/** Text for comparing, blind to case, diacritics, ligatures and Serbian script. Never shown. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(MARKS, "")
    .replace(FOREIGN_TO_ASCII, (letter) => LETTERS[letter] ?? letter);
}
