import { languageSchema } from "@bidcheck/contract";
import {
  signedInStaffSchema,
  staffListSchema,
  staffMemberSchema,
  staffRoleSchema,
} from "@bidcheck/contract/desk/staff";
import { eq } from "drizzle-orm";
import * as z from "zod";
import { requireStaff } from "../infra/actor";
import { emailField } from "../infra/fields";
import {
  ADMIN_ONLY,
  answering,
  idParams,
  noContent,
  type Routes,
} from "../infra/http/routes";
import { addStaff, describeSignedIn, listStaff, removeStaff } from "./staff";
import { staff } from "./tables";

const MAX_NAME_LENGTH = 100;

const newMemberSchema = z.strictObject({
  email: emailField,
  name: z
    .string()
    .overwrite((typed) => typed.normalize().replace(/\s+/g, " ").trim())
    .min(1, "Must not be empty")
    .max(MAX_NAME_LENGTH, `Must be at most ${MAX_NAME_LENGTH} characters`)
    .refine((name) => !/\p{Cc}/u.test(name), "Must not hold control characters")
    .describe("Bidders see it on the reports that this member publishes"),
  role: staffRoleSchema,
});

export const staffRoutes: Routes = {
  provider(router, context) {
    router.post(
      "/staff",
      {
        schema: {
          ...ADMIN_ONLY,
          summary: "Add a staff member, or change the name and role of one",
          body: newMemberSchema,
          response: { 200: staffMemberSchema, 201: staffMemberSchema },
        },
      },
      async ({ body }, reply) => {
        const { member, created } = await addStaff(context, body);
        return reply.code(created ? 201 : 200).send(member);
      },
    );

    router.get(
      "/staff",
      answering(staffListSchema, "All staff", ADMIN_ONLY),
      async () => ({
        staff: await listStaff(context),
      }),
    );

    router.delete(
      "/staff/:id",
      {
        schema: {
          ...ADMIN_ONLY,
          summary: "Remove a staff member and end their sessions",
          params: idParams,
          response: { 204: noContent },
        },
      },
      async ({ params }, reply) => {
        await removeStaff(context, params.id);
        reply.code(204);
      },
    );

    router.get(
      "/me",
      answering(signedInStaffSchema, "The signed-in staff member"),
      ({ actor }) => describeSignedIn(context, requireStaff(actor)),
    );

    router.patch(
      "/me",
      answering(signedInStaffSchema, "Choose the language of one's own mail", {
        body: z.strictObject({ language: languageSchema }),
      }),
      async ({ actor, body }) => {
        const member = requireStaff(actor);
        await context.db.update(staff).set(body).where(eq(staff.id, member.id));
        return describeSignedIn(context, member);
      },
    );
  },
};
