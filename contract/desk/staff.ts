import * as z from "zod";
import { idSchema, instantSchema } from "../common";
import { languageSchema } from "../language";

export const STAFF_CODE_LENGTH = 12;
export const STAFF_SESSION_HOURS = 12;

export const staffRoleSchema = z.enum(["reviewer", "admin"]);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const staffMemberSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  role: staffRoleSchema,
  language: languageSchema.nullable().describe("Of their mail"),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffListSchema = z.object({ staff: z.array(staffMemberSchema) });

export const signedInStaffSchema = staffMemberSchema.extend({
  sessionEndsAt: instantSchema,
});
export type SignedInStaff = z.infer<typeof signedInStaffSchema>;

export const mailHealthSchema = z.object({
  failing: z
    .boolean()
    .describe("The latest mail did not go out, or one waits to be tried again"),
});

export const timeReadingSchema = z.object({
  time: z.string().describe("On the country's clocks, with their offset"),
});
