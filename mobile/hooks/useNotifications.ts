import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { notificationsApi } from "@/api/endpoints/notifications";
import { pushKeys } from "@/constants/queryKeys/pushKeys";
import { reloadCheck } from "@/services/checks/updates";
import { openTarget } from "@/services/push/openTarget";
import { askPermission, usePush } from "./queries/usePush";

/**
 * Runs notifications for as long as the session lasts, so it belongs to the screen at the bottom
 * of the stack. The system's prompt waits until there is a check to be notified about.
 */
export function useNotifications(hasChecks: boolean): { blocked: boolean } {
  const { gateway, channel, wanted, permission } = usePush();

  useEffect(() => gateway.onTap(openTarget), [gateway]);

  const listening = Boolean(wanted && channel);
  useEffect(() => {
    if (!listening) return;
    return gateway.onReceive(({ checkId }) => reloadCheck(checkId));
  }, [gateway, listening]);

  const shouldAsk = hasChecks && wanted && permission === "undetermined";
  useEffect(() => {
    if (shouldAsk) void askPermission(gateway);
  }, [gateway, shouldAsk]);

  // Once a launch, since iOS may change the token. As a query, it is retried until it succeeds.
  useQuery({
    queryKey: pushKeys.registration(channel),
    async queryFn() {
      const token = await gateway.register();
      if (token) await notificationsApi.registerDevice(token);
      return true;
    },
    enabled: listening && permission === "granted",
    staleTime: Number.POSITIVE_INFINITY,
  });

  return { blocked: Boolean(wanted) && permission === "denied" };
}
