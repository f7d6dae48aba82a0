let offset: number | undefined;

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
