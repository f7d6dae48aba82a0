import type { SignedInDevice } from "@bidcheck/contract";
import {
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { useState } from "react";
import { authApi } from "@/api/endpoints/auth";
import { describeError, hasCode } from "@/api/errors";
import { deviceKeys } from "@/constants/queryKeys/deviceKeys";
import { askUntilKnown, attempt } from "@/services/changes";
import { queryClient } from "@/services/queryClient";
import { showToast } from "@/services/toast";

/** Never cached: who has access must be told as it is now. */
export function useSignedInDevices(): UseQueryResult<SignedInDevice[]> {
  return useQuery({
    queryKey: deviceKeys.list,
    queryFn: authApi.devices,
    gcTime: 0,
  });
}

interface DeviceSignOut {
  start(): void;
  busy: boolean;
  /** The answer was lost, and the app is asking again. */
  unconfirmed: boolean;
}

/** Goes on after the user has left the screen, and reports by toast. */
export function useDeviceSignOut(id: string): DeviceSignOut {
  const [unconfirmed, setUnconfirmed] = useState(false);
  const send = (): Promise<void> =>
    authApi.signOutDevice(id).catch((error: unknown) => {
      // Gone already, as after a first try whose answer was lost.
      if (!hasCode(error, "not_found")) throw error;
    });

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const outcome = await askUntilKnown(async () => {
        const tried = await attempt(send);
        setUnconfirmed(tried.kind === "unknown");
        return tried;
      });
      if (outcome.kind === "refused")
        showToast((words) => describeError(words, outcome.error));
      if (outcome.kind !== "done") return;
      await queryClient.cancelQueries({ queryKey: deviceKeys.list });
      queryClient.setQueryData<SignedInDevice[]>(deviceKeys.list, (devices) =>
        devices?.filter((device) => device.id !== id),
      );
      showToast((words) => words.devices.signedOut);
    },
  });
  return { start: () => mutate(), busy: isPending, unconfirmed };
}
