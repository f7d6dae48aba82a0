import type { Me } from "@bidcheck/contract";
import {
  type UseMutationResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { accountApi } from "@/api/endpoints/account";
import { describeError, hasCode } from "@/api/errors";
import { accountKeys } from "@/constants/queryKeys/accountKeys";
import { pushKeys } from "@/constants/queryKeys/pushKeys";
import { gatewayFor } from "@/services/push";
import type { PushGateway, PushPermission } from "@/services/push/types";
import { queryClient } from "@/services/queryClient";
import { showToast } from "@/services/toast";
import { useService } from "./useAccount";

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
  const me = useQuery({
    queryKey: accountKeys.me,
    queryFn: accountApi.me,
  });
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

export function useSetPushWanted(): UseMutationResult<Me, Error, boolean> {
  return useMutation({
    mutationFn: accountApi.setPushEnabled,
    onSuccess: (me) => queryClient.setQueryData(accountKeys.me, me),
    onError(error) {
      if (!hasCode(error, "signed_out")) showToast(describeError(error));
    },
  });
}
