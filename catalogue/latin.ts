const CYRILLIC = [..."абвгдђежзијклљмнњопрстћуфхцчџш"];
const LATIN =
  "a b v g d đ e ž z i j k l lj m n nj o p r s t ć u f h c č dž š".split(" ");

/** Serbian Cyrillic in Latin letters. For the catalogue's own text only, never for a user's. */
export function toLatin(text: string): string {
  return text.replace(/[Ѐ-џ]/g, (letter, at: number) => {
    const small = letter.toLowerCase();
    const latin = LATIN[CYRILLIC.indexOf(small)] ?? small;
    if (letter === small) return latin;
    const startsWord = /[а-џ]/.test(text.charAt(at + 1));
    return startsWord
      ? latin.charAt(0).toUpperCase() + latin.slice(1)
      : latin.toUpperCase();
  });
}
