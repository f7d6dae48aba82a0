import { QueryCache, QueryClient } from "@tanstack/react-query";
import { hasCode, isTransient } from "@/api/errors";
import { checkIdOf } from "@/constants/queryKeys/checkKeys";
import { checkIsGone } from "./checks/events";

declare module "@tanstack/react-query" {
  interface Register {
    /** What a query does about the outcome of each load, once that is in the cache. */
    queryMeta: {
      onLoaded?(data: unknown): void;
      onFailed?(error: Error): void;
    };
  }
}

export const RECOVERY_MS = 15_000;

/** No event announces that a server is back, or that a Wi-Fi login was completed. */
export const recoveryInterval = (error: unknown): number | false =>
  isTransient(error) && RECOVERY_MS;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onSuccess: (data, { meta }) => meta?.onLoaded?.(data),
    onError(error, { meta, queryKey }) {
      meta?.onFailed?.(error);
      // Any call about a check may be the first to hear of its refund.
      const checkId = checkIdOf(queryKey);
      if (checkId && hasCode(error, "refunded")) {
        checkIsGone(checkId, "refunded");
      }
    },
  }),
  defaultOptions: {
    queries: {
      gcTime: Number.POSITIVE_INFINITY,
      // Calls are tried whatever the system says of the network, and fail at once rather than hang.
      networkMode: "always",
      retry: false,
      refetchOnReconnect: true,
      refetchInterval: ({ state }) => recoveryInterval(state.error),
    },
    // A change is never queued behind the user's back.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
