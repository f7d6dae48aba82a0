import {
  type ProviderCheck,
  type ProviderCheckDetail,
  providerCheckDetailSchema,
  providerCheckListSchema,
} from "@bidcheck/contract/desk/checks";
import { call, send } from "@/api/client";

export async function listChecks(after?: string): Promise<ProviderCheck[]> {
  const { checks, next } = await call(
    providerCheckListSchema,
    "provider/checks",
    { searchParams: { after } },
  );
  return next ? checks.concat(await listChecks(next)) : checks;
}

export function getCheck(id: string): Promise<ProviderCheckDetail> {
  return call(
    providerCheckDetailSchema,
    `provider/checks/${encodeURIComponent(id)}`,
  );
}

export async function startCheck(id: string): Promise<void> {
  await send(`provider/checks/${id}/start`, { method: "post" });
}
