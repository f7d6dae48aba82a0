import type { IncomingMessage, Server, ServerResponse } from "node:http";
import type { Language } from "@bidcheck/contract";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchema,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import * as z from "zod";
import type { Actor } from "../actor";
import type { Context } from "../context";
import { idField } from "../fields";

export type Router = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A feature's calls, by the guard that stands before them. */
export type Routes = Partial<
  Record<
    "open" | "bidder" | "provider",
    (router: Router, context: Context) => void
  >
>;

export interface Bidder {
  kind: "bidder";
  userId: string;
  sessionId: string;
  emailHash: string;
  sealedEmail: Uint8Array;
  pushEnabled: boolean;
  language: Language | null;
}

/** Asks the database again, and throws once what it granted has ended. */
export type Recheck = () => Promise<unknown>;

declare module "fastify" {
  interface FastifyRequest {
    /** Set on bidder routes only. */
    bidder: Bidder;
    /** These two are set on all guarded routes. */
    actor: Actor;
    recheckSession: Recheck;
  }
}

/** Spread into the schema of a provider's call that reviewers may not make. The guard and OpenAPI both read it. */
export const ADMIN_ONLY = { security: [{ provider: ["admin"] }] };

export const idParams = z.object({ id: idField });
export const afterQuery = z.object({ after: idField.optional() });

export const noContent = z.undefined().describe("Done");

/** The options of a call that answers 200. `inputs` are its parameters, query and body. */
export function answering<Answer, Inputs extends FastifySchema>(
  answer: Answer,
  summary: string,
  inputs = {} as Inputs,
): { schema: Inputs & { response: { 200: Answer } } } {
  return { schema: { ...inputs, summary, response: { 200: answer } } };
}

/** Describes an answer that is sent as bytes, past the serializer. */
export function fileAnswer(mediaType: string): {
  description: string;
  content: Record<string, { schema: z.ZodType }>;
} {
  return {
    description: "The bytes",
    content: { [mediaType]: { schema: z.unknown() } },
  };
}
