import { type DocumentRole, errorBodySchema } from "@bidcheck/contract";
import { ApiError, OperatorError } from "../infra/errors";

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

interface Answer {
  status: number;
  bytes: Buffer;
}

/** Paths are relative to `/provider`. A refusal is thrown as an ApiError. */
export interface ProviderClient {
  json<T>(method: Method, path: string, body?: unknown): Promise<T>;
  upload<T>(
    method: Method,
    path: string,
    file: Blob,
    fileName: string,
    role?: DocumentRole,
  ): Promise<T>;
  download(path: string): Promise<Uint8Array>;
  remove(path: string): Promise<void>;
}

export function createProviderClient(
  baseUrl: string,
  token: string,
): ProviderClient {
  const stranger = (status: number): OperatorError =>
    new OperatorError(
      `${baseUrl} answered ${status}, and not as a Bid Checker server does. Check BIDCHECK_URL.`,
    );

  async function exchange(
    method: Method,
    path: string,
    body?: Blob | FormData,
  ): Promise<Answer> {
    try {
      const response = await fetch(
        `${baseUrl.replace(/\/$/, "")}/provider${path}`,
        {
          method,
          body,
          headers: { authorization: `Bearer ${token}` },
        },
      );
      return {
        status: response.status,
        bytes: Buffer.from(await response.arrayBuffer()),
      };
    } catch {
      const doubt =
        method === "GET"
          ? ""
          : " The call may have arrived: look with `bidcheck show`.";
      throw new OperatorError(
        `No answer from ${baseUrl}. Start the server there, or set BIDCHECK_URL to its address.${doubt}`,
      );
    }
  }

  function jsonOf<T>({ status, bytes }: Answer): T {
    try {
      return JSON.parse(bytes.toString());
    } catch {
      throw stranger(status);
    }
  }

  async function send(...call: Parameters<typeof exchange>): Promise<Answer> {
    const answer = await exchange(...call);
    if (answer.status < 300) return answer;
    const refusal = errorBodySchema.safeParse(jsonOf(answer));
    if (!refusal.success) throw stranger(answer.status);
    const { code, message, ...details } = refusal.data;
    throw new ApiError(code, message, details);
  }

  return {
    async json<T>(method: Method, path: string, body?: unknown) {
      const payload =
        body === undefined
          ? undefined
          : new Blob([JSON.stringify(body)], { type: "application/json" });
      return jsonOf<T>(await send(method, path, payload));
    },
    async upload<T>(
      method: Method,
      path: string,
      file: Blob,
      fileName: string,
      role?: DocumentRole,
    ) {
      const form = new FormData();
      form.set("fileName", fileName);
      if (role) form.set("role", role);
      form.set("file", file, "file");
      return jsonOf<T>(await send(method, path, form));
    },
    download: async (path) => (await send("GET", path)).bytes,
    remove: async (path) => void (await send("DELETE", path)),
  };
}
