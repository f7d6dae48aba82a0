import { idSchema } from "@bidcheck/contract";
import { type Command, InvalidArgumentError } from "commander";
import { readSecret } from "../infra/dataFolder";
import { OperatorError } from "../infra/errors";
import { readSettings } from "../infra/settings";
import type { ProviderCheck } from "../provider-api/schemas";
import {
  createProviderClient,
  type ProviderClient,
} from "../provider-client/providerClient";
import { oneLine } from "./terminal";

export function connect(): ProviderClient {
  const settings = readSettings(process.env);
  const token = readSecret(settings, "providerToken");
  if (!token)
    throw new OperatorError(
      `Set BIDCHECK_URL and PROVIDER_TOKEN, or start the server once so that it makes a token in ${settings.dataDir}.`,
    );
  const host = settings.host.includes(":")
    ? `[${settings.host}]`
    : settings.host;
  return createProviderClient(
    process.env.BIDCHECK_URL || `http://${host}:${settings.port}`,
    token,
  );
}

export function asId(typed: string): string {
  const { data } = idSchema.safeParse(typed.trim());
  if (!data)
    throw new InvalidArgumentError(
      'It must be an "id" from an earlier answer or from `bidcheck show`.',
    );
  return data;
}

export async function allPages<Entry>(
  client: ProviderClient,
  key: "checks" | "deletions" | "entries",
  filter: Record<string, string>,
  path = `/${key}`,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  const query = new URLSearchParams(filter);
  for (;;) {
    const page = await client.json<
      Record<typeof key, Entry[]> & { next: string | null }
    >("GET", `${path}?${query}`);
    entries.push(...page[key]);
    if (!page.next) return entries;
    query.set("after", page.next);
  }
}

/** An order reference comes first, as it may look like an id. Anything else must be an id. */
export async function findOrder(
  client: ProviderClient,
  typed: string,
): Promise<{ order?: ProviderCheck; id: string }> {
  const orderRef = typed.trim().normalize();
  const listed = await allPages<ProviderCheck>(client, "checks", { orderRef });
  // Compared here too, since a refund of another order cannot be undone.
  const order = listed.find((check) => check.orderRef === orderRef);
  const id = order?.id ?? idSchema.safeParse(orderRef).data;
  if (!id)
    throw new OperatorError(
      `No check has the order reference "${oneLine(typed)}". Write it exactly as \`bidcheck list\` does.`,
    );
  return { order, id };
}

/** Runs with the check's path under /provider. */
export interface CheckCall {
  client: ProviderClient;
  path: string;
}

export async function reachCheck(typed: string): Promise<CheckCall> {
  const client = connect();
  const { id } = await findOrder(client, typed);
  return { client, path: `/checks/${id}` };
}

export function checkCommand(
  program: Command,
  name: string,
  description: string,
): Command {
  return program
    .command(name)
    .description(description)
    .argument("<check>", "the order reference, or the check's id");
}
