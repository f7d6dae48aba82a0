import type { Finding } from "@bidcheck/contract";
import { useState } from "react";

export interface UnreadChange {
  /** A correction has changed the finding since this screen first showed it. */
  unread: boolean;
  read(): void;
  /** The revision that was read. As the key of the finding's view, it opens that at its top again. */
  seen: number;
}

export function useUnreadChange(finding: Finding | undefined): UnreadChange {
  const { number = 0, revision = 0 } = finding ?? {};
  const [revisions, setRevisions] = useState(new Map<number, number>());
  const read = (): void =>
    setRevisions(new Map(revisions).set(number, revision));
  if (!revisions.has(number)) read();
  const seen = revisions.get(number) ?? revision;
  return { unread: seen !== revision, read, seen };
}
