const LATIN = "ABCEHJKMOPTXaceojpxy";
const CYRILLIC = "АВСЕНЈКМОРТХасеојрху";
const MIXED = /[a-z][а-џ]|[а-џ][a-z]/i;

function swap(word: string, from: string, to: string): string {
  return word.replace(/./g, (letter) => to[from.indexOf(letter)] ?? letter);
}

export function asCyrillic(text: string): string {
  return swap(text, LATIN, CYRILLIC);
}

/** Serbian typists leave a Latin P in a Cyrillic word, where it looks the same and means R. */
export function inOneScript(text: string): string {
  if (!MIXED.test(text)) return text;
  return text.replace(/\p{L}+/gu, (word) => {
    if (!MIXED.test(word)) return word;
    const cyrillic = swap(word, LATIN, CYRILLIC);
    const latin = swap(word, CYRILLIC, LATIN);
    const isCyrillic = !/\p{sc=Latin}/u.test(cyrillic);
    const isLatin = !/\p{sc=Cyrillic}/u.test(latin);
    if (isCyrillic && isLatin) {
      const latinLetters = word.replace(/\P{sc=Latin}/gu, "").length;
      return latinLetters > word.length / 2 ? latin : cyrillic;
    }
    if (isCyrillic) return cyrillic;
    return isLatin ? latin : word;
  });
}
