import { queryKeys } from "@/constants/queryKeys";
import { queryClient } from "./queryClient";

const CHANGING: unknown[] = [
  queryKeys.checks,
  queryKeys.check(""),
  queryKeys.history(""),
  queryKeys.staff,
  queryKeys.me,
].map(([kind]) => kind);

/** After any change, even an unconfirmed one, the screen shows what the server now holds. */
export function refreshOrders(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [kind] }) => CHANGING.includes(kind),
  });
}
