import { errorBodySchema } from "@bidcheck/contract";
import { ApiError, OperatorError } from "../infra/errors";

type Method = "GET" | "POST" | "PUT" | "PATCH";

/** Paths are relative to `/provider`. A refusal is thrown as an ApiError. */
export interface ProviderClient {
  json<T>(method: Method, path: string, body?: unknown): Promise<T>;
  upload<T>(
    method: Method,
    path: string,
    file: Blob,
    fileName: string,
  ): Promise<T>;
  download(path: string): Promise<Uint8Array>;
}

export function createProviderClient(
  baseUrl: string,
  token: string,
): ProviderClient {
  async function send(
    method: Method,
    path: string,
    body?: Blob | FormData,
  ): Promise<Response> {
    const response = await fetch(
      `${baseUrl.replace(/\/$/, "")}/provider${path}`,
      {
        method,
        body,
        headers: { authorization: `Bearer ${token}` },
      },
    ).catch(() => {
      throw new OperatorError(
        `No answer from ${baseUrl}. Is the server running there?`,
      );
    });
    if (response.ok) return response;

    const refusal = errorBodySchema.safeParse(
      await response.json().catch(() => null),
    );
    if (!refusal.success) {
      throw new OperatorError(
        `${baseUrl} answered ${response.status}, and not as a Bid Checker server does.`,
      );
    }
    const { code, message, ...details } = refusal.data;
    throw new ApiError(code, message, details);
  }

  return {
    async json<T>(method: Method, path: string, body?: unknown) {
      const payload =
        body === undefined
          ? undefined
          : new Blob([JSON.stringify(body)], { type: "application/json" });
      return (await (await send(method, path, payload)).json()) as T;
    },
    async upload<T>(
      method: Method,
      path: string,
      file: Blob,
      fileName: string,
    ) {
      const form = new FormData();
      form.set("fileName", fileName);
      form.set("file", file, "file");
      return (await (await send(method, path, form)).json()) as T;
    },
    async download(path) {
      return new Uint8Array(await (await send("GET", path)).arrayBuffer());
    },
  };
}
