import {
  type Check,
  type CheckDetail,
  receivedCheckDetailSchema,
  receivedCheckListSchema,
} from "@bidcheck/contract";
import { call, json } from "@/api/client";

export const checksApi = {
  list: async (): Promise<Check[]> =>
    (await call("checks", json(receivedCheckListSchema))).checks,

  detail: (checkId: string): Promise<CheckDetail> =>
    call(
      `checks/${encodeURIComponent(checkId)}`,
      json(receivedCheckDetailSchema),
    ),
};
