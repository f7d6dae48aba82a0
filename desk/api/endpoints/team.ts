import {
  mailHealthSchema,
  type StaffMember,
  staffListSchema,
} from "@bidcheck/contract/desk/staff";
import { call, send } from "@/api/client";

export type NewMember = Pick<StaffMember, "email" | "name" | "role">;

export async function listStaff(): Promise<StaffMember[]> {
  return (await call(staffListSchema, "provider/staff")).staff;
}

/** A known address gets the new name and role. */
export function saveMember({ email, name, role }: NewMember): Promise<unknown> {
  return send("provider/staff", {
    method: "post",
    json: { email, name, role },
  });
}

export function removeMember(id: string): Promise<unknown> {
  return send(`provider/staff/${id}`, { method: "delete" });
}

export async function isMailFailing(): Promise<boolean> {
  return (await call(mailHealthSchema, "provider/mail")).failing;
}
