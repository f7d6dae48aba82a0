import * as z from "zod";

export const STAFF_CODE_LENGTH = 12;
export const STAFF_SESSION_HOURS = 12;

export const staffRoleSchema = z.enum(["reviewer", "admin"]);
export type StaffRole = z.infer<typeof staffRoleSchema>;
