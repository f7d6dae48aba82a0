import type { NotificationEvent, ReceivedPush } from "@bidcheck/contract";

export type PushPermission = "granted" | "denied" | "undetermined";

/** Returns the function that stops listening. */
type Subscribe = (handler: (payload: ReceivedPush) => void) => () => void;

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  /** Prompts if the user was never asked. */
  requestPermission(): Promise<PushPermission>;
  /** The token for `POST /devices`. Null in a browser, which is not a device to push to. */
  register(): Promise<string | null>;
  /** While the app is open. */
  onReceive: Subscribe;
  /** A tap that came before anyone listened is handed over too, once. */
  onTap: Subscribe;

  /** Shows one of our own, where none is pushed from outside. */
  show(event: NotificationEvent): Promise<void>;
  dismiss(which: (checkId: string) => boolean): Promise<void>;
  /** Stops pushes at the device, for a sign-out that the server has not heard of yet. */
  unregister(): Promise<void>;
}
