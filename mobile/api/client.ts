import { askWhileBusy, SERVER_TIME_HEADER } from "@bidcheck/contract";
import ky, { type Options } from "ky";
import * as z from "zod";
import { SERVER_URL } from "@/constants/server";
import { noteServerTime } from "@/lib/serverClock";
import { wordsStore } from "@/lib/wordsStore";
import { parseStored } from "@/utils/parseStored";
import { authorized } from "./authorized";
import { ApiError, errorFromAnswer } from "./errors";

// The web version's content security policy forbids eval, and Hermes gains nothing from it.
z.config({ jitless: true });

const FIRST_BYTE_MS = 20_000;
const PING_MS = 10_000;
const WHOLE_ANSWER_MS = 120_000;

export type CallOptions = Pick<
  Options,
  "method" | "json" | "searchParams" | "timeout"
> & { headers?: Record<string, string> };

/** Turns a 2xx or 304 answer into a value. Anything but an ApiError that it throws counts as `unreachable`. */
export type Reader<T> = (response: Response) => Promise<T>;

/** A Wi-Fi login page or a proxy answers too, but not with our header. */
const isOurs = (response: Response): boolean =>
  response.headers.has(SERVER_TIME_HEADER);

export const json =
  <T>(schema: z.ZodType<T>): Reader<T> =>
  async (response) => {
    const body = await response.text();
    const value = parseStored(schema, body);
    if (value !== undefined) return value;
    throw errorFromAnswer(response.status, body, isOurs(response));
  };

/** For answers without a body. */
export const nothing: Reader<void> = async (response) => {
  if (!isOurs(response)) throw new ApiError("unreachable");
};

/** For files. Refuses what a Wi-Fi login page sends in their place. */
export const bytes: Reader<Uint8Array<ArrayBuffer>> = async (response) => {
  await nothing(response);
  return new Uint8Array(await response.arrayBuffer());
};

/** The full address of a path such as `checks/1`. */
export function serverUrl(path: string): string {
  return `${SERVER_URL}/${path}`;
}

/** The code mail, the PDF and the export follow it. */
export function acceptLanguage(): Record<string, string> {
  return { "Accept-Language": wordsStore.getState().language };
}

/** A call that needs no sign-in. It rejects with an ApiError and nothing else. */
export async function callPublic<T>(
  path: string,
  read: Reader<T>,
  options: CallOptions = {},
): Promise<T> {
  // ky's own timeout ends with the headers; a body can stall too.
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function ask(): Promise<Response> {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), WHOLE_ANSWER_MS);
    const sentAt = Date.now();
    const response = await ky(serverUrl(path), {
      timeout: FIRST_BYTE_MS,
      retry: 0,
      throwHttpErrors: false,
      signal: stall.signal,
      ...options,
      headers: { ...acceptLanguage(), ...options.headers },
    });
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    if (serverTime) noteServerTime(serverTime, sentAt, Date.now());
    return response;
  }

  try {
    const response = await askWhileBusy(ask);
    if (response.status >= 400) {
      throw errorFromAnswer(
        response.status,
        await response.text(),
        isOurs(response),
      );
    }
    return await read(response);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError("unreachable");
  } finally {
    clearTimeout(timer);
  }
}

/** The cheapest call there is, made for the server's time on its answer. */
export function ping(): Promise<void> {
  return callPublic("health", nothing, { timeout: PING_MS });
}

/** A call as the signed-in user, refreshing the session when needed. */
export function call<T>(
  path: string,
  read: Reader<T>,
  options: CallOptions = {},
): Promise<T> {
  return authorized((bearer) =>
    callPublic(path, read, {
      ...options,
      headers: { ...options.headers, ...bearer },
    }),
  );
}
