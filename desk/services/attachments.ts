import { MAX_ATTACHMENT_BYTES } from "@bidcheck/contract";
import { createStore } from "zustand/vanilla";
import { type Attachment, attachFile } from "@/api/endpoints/orders";
import { Refusal } from "@/api/errors";
import { session } from "@/lib/session";
import { refreshOrders } from "./refreshOrders";

export type Unattached = Attachment & { error?: unknown };

/** Files that are on their way, or did not arrive. They outlive the screen on which they were dropped. */
export const unattached = createStore<Unattached[]>(() => []);
let line: Promise<void> = Promise.resolve();

function replace(key: string, ...entries: Unattached[]): void {
  unattached.setState(
    (all) => [...all.filter((entry) => entry.key !== key), ...entries],
    true,
  );
}

export function dismiss({ key }: Attachment): void {
  replace(key);
}

async function deliver(attachment: Attachment): Promise<void> {
  if (!unattached.getState().includes(attachment)) return;
  try {
    // The server would hang up on it, which looks like a lost connection.
    if (attachment.file.size > MAX_ATTACHMENT_BYTES)
      throw new Refusal({
        code: "file_too_large",
        detail: "too_many_bytes",
        message: "",
      });
    await attachFile(attachment);
    await refreshOrders();
    dismiss(attachment);
  } catch (error) {
    if (unattached.getState().includes(attachment))
      replace(attachment.key, { ...attachment, error });
  }
}

export function attach({ error: _, ...attachment }: Unattached): void {
  replace(attachment.key, attachment);
  line = line.then(() => deliver(attachment));
}

session.subscribe(({ tokens, ended }) => {
  if (!tokens && !ended) unattached.setState([], true);
});
window.addEventListener("beforeunload", (event) => {
  if (unattached.getState().some(({ error }) => !error)) event.preventDefault();
});
