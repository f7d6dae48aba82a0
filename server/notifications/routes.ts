import { notificationListSchema } from "@bidcheck/contract";
import * as z from "zod";
import { afterQuery, answering, type Routes } from "../infra/http/routes";
import { registerDevice } from "./devices";
import { listEvents } from "./events";

const deviceRequestSchema = z.object({
  pushToken: z
    .string()
    .regex(/^[\w:.-]{1,400}$/, "Must be the token that the device was given"),
  platform: z.literal("ios"),
});

export const notificationRoutes: Routes = {
  bidder(router, context) {
    router.post(
      "/devices",
      {
        schema: {
          summary: "Register this session's push token",
          body: deviceRequestSchema,
          response: { 201: z.object({}) },
        },
      },
      async ({ bidder, body }, reply) => {
        await registerDevice(context, bidder, body.pushToken);
        return reply.code(201).send({});
      },
    );

    router.get(
      "/notifications",
      answering(
        notificationListSchema,
        "Events for the local push gateway, oldest first",
        { querystring: afterQuery },
      ),
      async ({ bidder, query }) => ({
        events: await listEvents(context, bidder, query.after),
      }),
    );
  },
};
