/** Leaves room for a number and the extension within the 255 bytes that file systems take. */
const MAX_STEM_BYTES = 230;

// What some system refuses or reads as a path, and the marks that make text read backwards.
const UNSAFE = /[/\\:*?"<>|\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE = /^(?=(con|prn|aux|nul|com\d|lpt\d) *(\.|$))/i;

function cut(text: string, bytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(bytes));
  return text.slice(0, read);
}

const withoutEdges = (text: string): string =>
  text.replace(/^[\s.]+|[\s.]+$/g, "");

/** Names the entries of one folder, so that each unpacks on any system and none replaces another. */
export function folderNamer(
  maxStemBytes = MAX_STEM_BYTES,
): (wanted: string) => string {
  const taken = new Set<string>();
  const nextNumber = new Map<string, number>();
  // macOS and Windows ignore case.
  const keyOf = (name: string): string => name.toUpperCase();

  return (wanted) => {
    const safe = withoutEdges(wanted.normalize().replace(UNSAFE, "_"));
    const extension = /\.[a-z\d]{1,10}$/i.exec(safe)?.[0] ?? "";
    const written = safe.slice(0, safe.length - extension.length);
    const stem =
      withoutEdges(cut(written, maxStemBytes)).replace(WINDOWS_DEVICE, "_") ||
      "_";
    const plain = stem + extension;
    let name = plain;
    let number = nextNumber.get(keyOf(plain)) ?? 2;
    while (taken.has(keyOf(name))) name = `${stem} (${number++})${extension}`;
    nextNumber.set(keyOf(plain), number);
    taken.add(keyOf(name));
    return name;
  };
}
