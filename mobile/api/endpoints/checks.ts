import {
  type Check,
  type CheckDetail,
  checkListSchema,
  receivedCheckDetailSchema,
} from "@bidcheck/contract";
import { call, json } from "@/api/client";

export const checksApi = {
  list: async (): Promise<Check[]> =>
    (await call("checks", json(checkListSchema))).checks,

  detail: (checkId: string): Promise<CheckDetail> =>
    call(
      `checks/${encodeURIComponent(checkId)}`,
      json(receivedCheckDetailSchema),
    ),
};
