/**
 * In UTF-16 units, before a number is added. Windows takes paths of 259 in all, so these leave about
 * 100 for the place that the archive is unpacked to. A name also stays within 255 bytes.
 */
export const NAME_LENGTHS = { folder: 60, file: 80 };

// What some system refuses or reads as a path, and the marks that make text read backwards.
const UNSAFE = /[/\\:*?"<>|\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE = /^(?=(con|prn|aux|nul|com\d|lpt\d) *(\.|$))/i;

/** A signed file keeps the type of the document inside. */
const EXTENSION = /\.[a-z\d]{1,10}(\.p7[sm])?$/i;

const cut = (text: string, length: number): string =>
  text.slice(0, length).replace(/\p{Cs}$/u, "");

const withoutEdges = (text: string): string =>
  text.replace(/^[\s.]+|[\s.]+$/g, "");

/** Names the entries of one folder, so that each unpacks on any system and none replaces another. */
export function folderNamer(maxLength: number): (wanted: string) => string {
  const taken = new Set<string>();
  const nextNumber = new Map<string, number>();
  // macOS and Windows ignore case.
  const keyOf = (name: string): string => name.toUpperCase();

  return (wanted) => {
    const safe = withoutEdges(wanted.normalize().replace(UNSAFE, "_"));
    const extension = EXTENSION.exec(safe)?.[0] ?? "";
    const written = safe.slice(0, safe.length - extension.length);
    const stem =
      withoutEdges(cut(written, maxLength - extension.length)).replace(
        WINDOWS_DEVICE,
        "_",
      ) || "_";
    const plain = stem + extension;
    let name = plain;
    let number = nextNumber.get(keyOf(plain)) ?? 2;
    while (taken.has(keyOf(name))) name = `${stem} (${number++})${extension}`;
    nextNumber.set(keyOf(plain), number);
    taken.add(keyOf(name));
    return name;
  };
}
