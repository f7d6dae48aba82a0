import type { CheckDetail } from "@bidcheck/contract";
import { checkKeys } from "@/constants/queryKeys/checkKeys";
import { queryClient } from "@/services/queryClient";
import { checkChanged } from "./events";

/** Loads a check and the list anew wherever they show. Never rejects. */
export async function reloadCheck(checkId: string): Promise<void> {
  await Promise.all(
    [checkKeys.list, checkKeys.detail(checkId)].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}

/** Shows at once what the server has just confirmed. */
export function amendCheck(
  checkId: string,
  change: (check: CheckDetail) => Partial<CheckDetail>,
): void {
  const amended = queryClient.setQueryData<CheckDetail>(
    checkKeys.detail(checkId),
    (check) => check && { ...check, ...change(check) },
  );
  if (amended) checkChanged(amended);
}
