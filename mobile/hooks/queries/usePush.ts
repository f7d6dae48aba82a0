import { useQuery } from "@tanstack/react-query";
import { createStore } from "zustand";
import { accountApi } from "@/api/endpoints/account";
import { accountKeys } from "@/constants/queryKeys/accountKeys";
import { pushKeys } from "@/constants/queryKeys/pushKeys";
import { makeChange } from "@/services/changes";
import { gatewayFor } from "@/services/push";
import type { PushGateway, PushPermission } from "@/services/push/types";
import { queryClient } from "@/services/queryClient";
import { showToast } from "@/services/toast";
import { useMe, useService } from "./useAccount";

export interface Push {
  gateway: PushGateway;
  /** How the server delivers. This and the rest are undefined until known. */
  channel?: string;
  /** The account's choice, on all its devices. */
  wanted?: boolean;
  /** The system's, on this device. Read again on foreground, as after a visit to its settings. */
  permission?: PushPermission;
}

export function usePush(): Push {
  const channel = useService().data?.push;
  const gateway = gatewayFor(channel);
  const me = useMe();
  const permission = useQuery({
    queryKey: pushKeys.permission,
    queryFn: gateway.getPermission,
  }).data;
  return { gateway, channel, wanted: me.data?.pushEnabled, permission };
}

export async function askPermission(gateway: PushGateway): Promise<void> {
  await gateway.requestPermission().catch(() => {});
  await queryClient.invalidateQueries({ queryKey: pushKeys.permission });
}

interface PushChange {
  /** The choice that is on its way, if there is one. */
  pending?: boolean;
  /** Its answer was lost, and the server is being asked. */
  unconfirmed?: boolean;
}

// Outside the screen, since the asking goes on when that is left.
export const pushChange = createStore<PushChange>(() => ({}));

export async function setPushWanted(wanted: boolean): Promise<void> {
  pushChange.setState({ pending: wanted });
  const outcome = await makeChange({
    send: (headers) => accountApi.change({ pushEnabled: wanted }, headers),
    async read() {
      const me = await accountApi.me();
      return me.pushEnabled === wanted ? me : undefined;
    },
    onUnknown: () => pushChange.setState({ unconfirmed: true }),
  });
  if (outcome.kind === "done") {
    // An answer from before the change would undo it on the screen.
    await queryClient.cancelQueries({ queryKey: accountKeys.me });
    queryClient.setQueryData(accountKeys.me, outcome.value);
  }
  pushChange.setState({}, true);
  if (outcome.kind === "refused")
    showToast((words) => words.settings.pushNotChanged);
}
