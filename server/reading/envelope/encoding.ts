const PEM_START = /^(?:\xef\xbb\xbf)?\s*-----BEGIN [^-]+-----/;
/** A sequence whose first member is an identifier under 1.2.840.113549.1, in branch 7 or 9. */
const CONTENT_INFO =
  /^30(?:[0-7].|80|81..|82.{4}|83.{6}|84.{8})060[9b]2a864886f70d010[79]/;

function startsEnvelope(bytes: Buffer): boolean {
  return CONTENT_INFO.test(bytes.toString("hex", 0, 20));
}

/** The binary form of an envelope, or of its start, also from PEM or bare base64. Null for any other file. */
export function asEnvelope(bytes: Buffer): Buffer | null {
  if (startsEnvelope(bytes)) return bytes;
  const start =
    PEM_START.exec(bytes.toString("latin1", 0, 200))?.[0].length ?? 0;
  const decode = (end?: number): Buffer =>
    Buffer.from(bytes.toString("latin1", start, end), "base64");
  if (!startsEnvelope(decode(start + 64))) return null;
  const end = bytes.indexOf("-----END", start);
  return decode(end < 0 ? undefined : end);
}
