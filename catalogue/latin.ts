import { LATIN_OF } from "@bidcheck/contract";

/** Serbian Cyrillic in Latin letters. For the catalogue's own text only, never for a user's. */
export function toLatin(text: string): string {
  return text.replace(/[Ѐ-џ]/g, (letter, at: number) => {
    const small = letter.toLowerCase();
    const latin = LATIN_OF.get(small) ?? small;
    if (letter === small) return latin;
    const startsWord = /[а-џ]/.test(text.charAt(at + 1));
    return startsWord
      ? latin.charAt(0).toUpperCase() + latin.slice(1)
      : latin.toUpperCase();
  });
}
