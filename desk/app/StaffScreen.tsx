import {
  type StaffMember,
  type StaffRole,
  staffRoleSchema,
} from "@bidcheck/contract/desk/staff";
import { useQuery } from "@tanstack/react-query";
import { Trash2 } from "lucide-react";
import { type ReactElement, useState } from "react";
import {
  listStaff,
  type NewMember,
  removeMember,
  saveMember,
} from "@/api/endpoints/team";
import { refusedField } from "@/api/errors";
import { Button } from "@/components/common/Button";
import { ChangeDialog } from "@/components/common/ChangeDialog";
import { ChangeNotice } from "@/components/common/ChangeNotice";
import { Chip } from "@/components/common/Chip";
import { Header } from "@/components/common/Header";
import { IconButton } from "@/components/common/IconButton";
import { QueryState } from "@/components/common/QueryState";
import { Column, Section } from "@/components/common/Section";
import { Select } from "@/components/common/Select";
import { TextField } from "@/components/common/TextField";
import { queryKeys } from "@/constants/queryKeys";
import { useChange } from "@/hooks/queries/useChange";
import { useMe } from "@/hooks/queries/useMe";
import { useWords } from "@/hooks/useWords";

const BLANK: NewMember = { name: "", email: "", role: "reviewer" };

export function StaffScreen(): ReactElement {
  const { team, order } = useWords();
  const me = useMe();
  const staff = useQuery({ queryKey: queryKeys.staff, queryFn: listStaff });
  const [typed, setTyped] = useState(BLANK);
  const [removing, setRemoving] = useState<StaffMember>();
  const add = useChange(saveMember, () => setTyped(BLANK));
  const edit = useChange(saveMember);
  const roles = staffRoleSchema.options.map((role): [StaffRole, string] => [
    role,
    team.roles[role],
  ]);
  const refused = refusedField(add.error);

  return (
    <>
      <Header title={team.title} back={{ to: "/" }} />
      <Column narrow>
        <Section title={team.members}>
          <QueryState query={staff}>
            {(members) => (
              <ul className="divide-y">
                {members.map((member) => (
                  <li
                    key={member.id}
                    className="flex items-center gap-1 py-2.5"
                  >
                    <div className="min-w-0 flex-1">
                      <p className="font-semibold">{member.name}</p>
                      <p className="text-xs text-muted">{member.email}</p>
                    </div>
                    {member.id === me?.id ? (
                      <Chip label={team.roles[member.role]} />
                    ) : (
                      <>
                        <Select
                          bare
                          label={team.roleOf(member)}
                          value={member.role}
                          options={roles}
                          onChange={(role) => edit.mutate({ ...member, role })}
                        />
                        <IconButton
                          icon={Trash2}
                          label={team.removeNamed(member)}
                          onPress={() => setRemoving(member)}
                        />
                      </>
                    )}
                  </li>
                ))}
              </ul>
            )}
          </QueryState>
          <ChangeNotice error={edit.error} />
        </Section>
        <Section title={team.newMember}>
          <form
            className="flex flex-col gap-3"
            onSubmit={(event) => {
              event.preventDefault();
              add.mutate(typed);
            }}
          >
            <div className="grid grid-cols-[3fr_3fr_2fr] gap-3">
              {(["name", "email"] as const).map((name) => (
                <TextField
                  key={name}
                  label={team.fields[name]}
                  value={typed[name]}
                  error={refused === name ? order.invalid : undefined}
                  onChange={(text) => setTyped({ ...typed, [name]: text })}
                />
              ))}
              <Select
                label={team.fields.role}
                value={typed.role}
                options={roles}
                onChange={(role) => setTyped({ ...typed, role })}
              />
            </div>
            <p className="text-xs text-muted">{team.rolesHint}</p>
            {!refused && <ChangeNotice error={add.error} />}
            <Button
              type="submit"
              className="self-end"
              label={team.add}
              isPending={add.isPending}
            />
          </form>
        </Section>
      </Column>
      {removing && (
        <ChangeDialog
          action={team.remove}
          run={() => removeMember(removing.id)}
          onClose={() => setRemoving(undefined)}
        >
          <p className="font-semibold">
            {removing.name} · {removing.email}
          </p>
          <p>{team.removeHint}</p>
        </ChangeDialog>
      )}
    </>
  );
}
