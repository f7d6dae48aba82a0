let offset: number | undefined;
let latest = 0;

/**
 * The server read its clock between our sending and receiving, which bounds the offset. The lower
 * bound is kept, so that a stamp is never ahead of the server; it is replaced by a tighter one, or
 * when an answer rules it out because the phone's clock was changed.
 */
export function noteServerTime(
  serverTime: number,
  sentAt: number,
  receivedAt: number,
): void {
  latest = serverTime;
  const lowest = serverTime - receivedAt;
  const highest = serverTime - sentAt;
  if (offset === undefined || offset < lowest || offset > highest) {
    offset = lowest;
  }
}

/** Server time minus the phone's, in milliseconds. Undefined until this launch has had an answer. */
export function serverOffset(): number | undefined {
  return offset;
}

export function serverNow(): number {
  return Date.now() + (offset ?? 0);
}

/** The time on the last answer. Unlike `serverNow`, the server's clock has certainly passed it. */
export function latestServerTime(): number {
  return latest;
}
