import { idSchema } from "@bidcheck/contract";
import * as z from "zod";
import { accountApi } from "@/api/endpoints/account";
import { checksApi } from "@/api/endpoints/checks";
import { hasCode } from "@/api/errors";
import { checkKeys } from "@/constants/queryKeys/checkKeys";
import { serverNow } from "@/lib/serverClock";
import { forgetCheck } from "@/services/checks/queries";
import { amendCheck, reloadCheck } from "@/services/checks/updates";
import { saveCachedQueries } from "@/services/localData/cachedQueries";
import { queryClient } from "@/services/queryClient";

export const targetSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("account"), createdAt: z.string().optional() }),
  z.object({ kind: z.literal("check"), checkId: idSchema }),
  z.object({
    kind: z.literal("file"),
    checkId: idSchema,
    documentId: idSchema,
  }),
]);

/** What a bidder can delete. */
export type Target = z.infer<typeof targetSchema>;
export type TargetOf<Kind> = Extract<Target, { kind: Kind }>;

/** The whole account where no check is named. */
export function summaryTarget(
  checkId?: string,
  createdAt?: string,
): TargetOf<"account" | "check"> {
  return checkId ? { kind: "check", checkId } : { kind: "account", createdAt };
}

/**
 * Asks the server. The holdings wait for a deletion that is being committed. A deleted account
 * answers `account_deleted`, which ends the session as it does on any call.
 */
export async function isGone(target: Target): Promise<true | undefined> {
  try {
    if (target.kind === "file") {
      const { documents } = await checksApi.detail(target.checkId);
      const file = documents.find(({ id }) => id === target.documentId);
      return file?.deletedAt === null ? undefined : true;
    }
    if (target.kind === "check") {
      await accountApi.holdings(target.checkId);
      return undefined;
    }
    // Signing in after a deletion makes a new account.
    const { accountCreatedAt } = await accountApi.holdings();
    const { createdAt = accountCreatedAt } = target;
    return createdAt === accountCreatedAt ? undefined : true;
  } catch (error) {
    if (target.kind !== "account" && hasCode(error, "not_found")) return true;
    throw error;
  }
}

/** Takes it off this device, also if the network is gone again. */
export async function showGone(
  target: TargetOf<"check" | "file">,
): Promise<void> {
  const { checkId } = target;
  // An answer from before the deletion would bring it back.
  await queryClient.cancelQueries({ queryKey: checkKeys.list });
  await queryClient.cancelQueries({ queryKey: checkKeys.detail(checkId) });
  if (target.kind === "check") {
    forgetCheck(checkId);
  } else {
    const deletedAt = new Date(serverNow()).toISOString();
    amendCheck(checkId, ({ documents }) => ({
      documents: documents.map((file) =>
        file.id === target.documentId && file.deleteAfter > deletedAt
          ? { ...file, deletedAt, removalReason: "request" }
          : file,
      ),
    }));
  }
  void reloadCheck(checkId);
  await saveCachedQueries();
}
