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

/** One check, or the whole account. */
const pathOf = (checkId?: string): string =>
  checkId ? `checks/${encodeURIComponent(checkId)}` : "me";

export const accountApi = {
  me: (): Promise<Me> => call("me", json(receivedMeSchema)),

  change: (
    change: Partial<Omit<Me, "email">>,
    headers?: Record<string, string>,
  ): Promise<Me> =>
    call("me", json(receivedMeSchema), {
      method: "patch",
      json: change,
      headers,
    }),

  holdings: (checkId?: string): Promise<Holdings> =>
    call(`${pathOf(checkId)}/holdings`, json(holdingsSchema)),

  /** `seen` is the version of the holdings that the bidder confirmed. */
  remove: (
    checkId: string | undefined,
    seen: string,
    headers: Record<string, string>,
  ): Promise<DeletionReceipt> =>
    call(pathOf(checkId), json(deletionReceiptSchema), {
      method: "delete",
      searchParams: { seen },
      headers,
    }),

  service: (): Promise<Service> =>
    callPublic("service", json(receivedServiceSchema)),
};
