import { QueryClient } from "@tanstack/react-query";
import { isTransient } from "@/api/errors";

const RECOVERY_MS = 15_000;

/** A query with `meta: { persist: true }` is kept on the device and restored before the first screen. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: Number.POSITIVE_INFINITY,
      // Calls are tried whatever the system says of the network, and fail at once rather than hang.
      networkMode: "always",
      retry: false,
      refetchOnReconnect: true,
      // No event announces that a server is back, or that a Wi-Fi login was completed.
      refetchInterval: ({ state }) =>
        isTransient(state.error) ? RECOVERY_MS : false,
    },
    // A change is never queued behind the user's back.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
