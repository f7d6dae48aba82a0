import { randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** For encrypted bytes only. */
export function temporaryPath(): string {
  return join(tmpdir(), `bidcheck-${randomUUID()}`);
}
