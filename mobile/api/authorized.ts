import { ApiError, hasCode } from "./errors";

/** One sign-in, as the calls see it. The session service supplies it. */
export interface Credentials {
  accessToken(): string;
  /** Replaces a token that the server refused, unless that has happened already. */
  renew(refused: string): Promise<void>;
  accountDeleted(): void;
}

let current: Credentials | undefined;

export function setCredentials(credentials: Credentials | undefined): void {
  current = credentials;
}

/** Returns a guard that throws `signed_out` once the present session is no longer the current one. */
export function guardSession(): () => void {
  const session = current;
  return () => {
    if (current !== session) throw new ApiError("signed_out");
  };
}

/**
 * Runs a transfer with the bearer header, and once more after a silent refresh if it throws
 * `ApiError("unauthorized")`. An answer that outlives its session becomes `signed_out`.
 * Transfers that bypass ky (file uploads) call this themselves.
 */
export async function authorized<T>(
  send: (headers: { Authorization: string }) => Promise<T>,
): Promise<T> {
  const session = current;
  if (!session) throw new ApiError("signed_out");

  const assertSameSession = guardSession();
  const attempt = (token: string): Promise<T> => {
    assertSameSession();
    return send({ Authorization: `Bearer ${token}` }).finally(
      assertSameSession,
    );
  };

  const token = session.accessToken();
  try {
    return await attempt(token).catch(async (error: unknown) => {
      if (!hasCode(error, "unauthorized")) throw error;
      await session.renew(token);
      return attempt(session.accessToken());
    });
  } catch (error) {
    if (hasCode(error, "account_deleted")) session.accountDeleted();
    throw error;
  }
}
