import type { Language } from "@bidcheck/contract";
import type { Settings } from "../settings";

export interface Mail {
  /** Given by a caller that tries again itself. The mail then gets one try, under the Message-ID made from this. */
  id?: string;
  to: string;
  language: Language;
  subject: string;
  /** The heading. Without one, the subject is. */
  title?: string;
  /** A sign-in code. Someone is waiting for it, so its mail goes before all others. */
  code?: string;
  paragraphs: string[];
  /** A button to a path of the web app. It is left out where PUBLIC_URL is not set. */
  link?: { label: string; path: string };
}

/**
 * - `unconfirmed`: the mail server took the whole mail and has not answered. It has probably gone.
 * - `mailbox_refused`: the address does not exist, so trying again is useless.
 * - `unavailable`: nothing went out, and nothing will.
 * - `postponed`: a mail with an `id` was not tried, because no connection came free.
 */
export type Delivery =
  "sent" | "unconfirmed" | "mailbox_refused" | "unavailable" | "postponed";

export interface Mailer {
  /** Answers within a bounded time, never rejects, and logs a failure itself. */
  send(mail: Mail): Promise<Delivery>;
  /** Whether the latest mail was `unavailable`. */
  hasJustFailed?(): boolean;
  close?(): void;
}

export type Sender = Pick<
  Settings,
  "providerName" | "supportEmail" | "publicUrl"
>;
