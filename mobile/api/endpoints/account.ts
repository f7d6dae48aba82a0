import {
  type DeletionReceipt,
  deletionReceiptSchema,
  type Holdings,
  holdingsSchema,
  type Me,
  meSchema,
  type Service,
  serviceSchema,
} from "@bidcheck/contract";
import { call, callPublic, json } from "@/api/client";

export const accountApi = {
  me: (): Promise<Me> => call("me", json(meSchema)),

  setPushEnabled: (pushEnabled: boolean): Promise<Me> =>
    call("me", json(meSchema), { method: "patch", json: { pushEnabled } }),

  holdings: (): Promise<Holdings> => call("me/holdings", json(holdingsSchema)),

  deleteEverything: (): Promise<DeletionReceipt> =>
    call("me", json(deletionReceiptSchema), { method: "delete" }),

  service: (): Promise<Service> => callPublic("service", json(serviceSchema)),
};
