import { QueryClient } from "@tanstack/react-query";
import { isTransient } from "@/api/errors";
import { session } from "@/lib/session";

/** In memory only. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 2 && isTransient(error),
    },
    mutations: { networkMode: "always" },
  },
});

session.subscribe(({ tokens }) => {
  if (!tokens) queryClient.clear();
});
