const ROMAN = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const LATIN = "abcdefghijklmnopqrstuvwxyz";
const RUSSIAN = "абвгдежзиклмнопрстуфхцчшщыэюя";
/** Letters and Roman numerals grow with the number. No real list comes near this. */
const MAX_SPELT = 780;

function roman(number: number): string {
  let left = number;
  return ROMAN.map(([letters, value]) => {
    const times = Math.floor(left / value);
    left %= value;
    return letters.repeat(times);
  }).join("");
}

/** After z Word counts aa, bb, cc. */
function letter(alphabet: string, number: number): string {
  return alphabet
    .charAt((number - 1) % alphabet.length)
    .repeat(Math.ceil(number / alphabet.length));
}

/** `format` is Word's name for a way of counting. Any other than these gives digits. */
export function numeral(number: number, format = "decimal"): string {
  if (format === "none" || format === "bullet") return "";
  if (format === "decimalZero") return String(number).padStart(2, "0");
  if (!(number >= 1 && number <= MAX_SPELT)) return String(number);
  const cased = (text: string): string =>
    /upper/i.test(format) ? text.toUpperCase() : text;
  if (format.endsWith("Roman")) return cased(roman(number));
  if (format.endsWith("Letter")) return cased(letter(LATIN, number));
  if (format.startsWith("russian")) return cased(letter(RUSSIAN, number));
  return String(number);
}
