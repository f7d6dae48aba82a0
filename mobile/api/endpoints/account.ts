import {
  type DeletionReceipt,
  deletionReceiptSchema,
  type Holdings,
  holdingsSchema,
  type Me,
  receivedMeSchema,
  receivedServiceSchema,
  type Service,
} from "@bidcheck/contract";
import { call, callPublic, json } from "@/api/client";

export const accountApi = {
  me: (): Promise<Me> => call("me", json(receivedMeSchema)),

  setPushEnabled: (pushEnabled: boolean): Promise<Me> =>
    call("me", json(receivedMeSchema), {
      method: "patch",
      json: { pushEnabled },
    }),

  holdings: (): Promise<Holdings> => call("me/holdings", json(holdingsSchema)),

  deleteEverything: (): Promise<DeletionReceipt> =>
    call("me", json(deletionReceiptSchema), { method: "delete" }),

  service: (): Promise<Service> =>
    callPublic("service", json(receivedServiceSchema)),
};
