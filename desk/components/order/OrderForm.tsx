import { countrySchema, TENDER_ZONES } from "@bidcheck/contract";
import type { ProviderCheck } from "@bidcheck/contract/desk/checks";
import { useBlocker, useNavigate } from "@tanstack/react-router";
import { type ReactElement, useState } from "react";
import {
  createOrder,
  editOrder,
  type OrderFields,
  TENDER_FIELDS,
  TIME_FIELDS,
} from "@/api/endpoints/orders";
import { refusedField } from "@/api/errors";
import { Button } from "@/components/common/Button";
import { ChangeNotice } from "@/components/common/ChangeNotice";
import { Select } from "@/components/common/Select";
import { TextField } from "@/components/common/TextField";
import { useChange } from "@/hooks/queries/useChange";
import { useMe } from "@/hooks/queries/useMe";
import { useWords } from "@/hooks/useWords";
import { TimeField } from "./TimeField";

function fieldsOf(check?: ProviderCheck): OrderFields {
  // German spells a time as both countries type it.
  const typed = (time?: string | null): string =>
    check && time
      ? new Date(time).toLocaleString("de", {
          timeZone: TENDER_ZONES[check.country],
          dateStyle: "medium",
          timeStyle: "short",
        })
      : "";
  return {
    // No default: an overlooked one would put the deadline an hour off.
    country: check?.country ?? "",
    orderRef: check?.orderRef ?? "",
    email: check?.email ?? "",
    tenderTitle: check?.tenderTitle ?? "",
    authority: check?.authority ?? "",
    tenderRef: check?.tenderRef ?? "",
    submissionDeadline: typed(check?.submissionDeadline),
    estimatedReadyAt: typed(check?.estimatedReadyAt),
    retainUntil: typed(check?.retainUntil),
  };
}

export function OrderForm({ check }: { check?: ProviderCheck }): ReactElement {
  const { order, terms } = useWords();
  const isAdmin = useMe()?.role === "admin";
  const navigate = useNavigate();
  const [before] = useState(() => fieldsOf(check));
  const [typed, setTyped] = useState(before);
  const save = useChange(
    (sent: OrderFields) =>
      check ? editOrder(check.id, before, sent) : createOrder(sent),
    ({ id: checkId }) =>
      navigate({
        to: "/checks/$checkId/order",
        params: { checkId },
        replace: true,
        ignoreBlocker: true,
      }),
  );
  useBlocker({
    disabled: typed === before,
    shouldBlockFn: () => !window.confirm(order.leaveForm),
  });

  const refused = refusedField(save.error);
  const labels = {
    ...order.fields,
    authority: terms.authority,
    tenderRef: terms.tenderRef,
  };
  const field = (name: keyof OrderFields) => {
    const value = typed[name];
    const isRefused = refused === name && save.variables?.[name] === value;
    const reason = value.trim() ? order.invalid : order.required;
    return {
      label: labels[name],
      value,
      error: isRefused ? reason : undefined,
      onChange: (text: string) => setTyped({ ...typed, [name]: text }),
    };
  };

  return (
    <form
      className="card flex flex-col gap-3 p-5"
      onSubmit={(event) => {
        event.preventDefault();
        if (!save.isPending) save.mutate(typed);
      }}
    >
      <div className="grid grid-cols-[1fr_2fr] gap-3">
        <TextField
          {...field("orderRef")}
          autoFocus={!check}
          isReadOnly={Boolean(check)}
          inputClassName="read-only:bg-canvas"
        />
        <TextField
          {...field("email")}
          hint={check && !isAdmin ? order.addressLocked : order.addressHint}
          isReadOnly={check && !isAdmin}
          inputClassName="read-only:bg-canvas"
        />
      </div>
      {TENDER_FIELDS.map((name) => (
        <TextField key={name} {...field(name)} />
      ))}
      <div className="grid grid-cols-2 gap-x-3 gap-y-2">
        <Select
          {...field("country")}
          options={countrySchema.options.map((code) => [
            code,
            terms.countries[code],
          ])}
        />
        {TIME_FIELDS.map((name) => (
          <TimeField
            key={name}
            name={name}
            country={countrySchema.safeParse(typed.country).data}
            {...field(name)}
          />
        ))}
      </div>
      {!refused && <ChangeNotice error={save.error} />}
      <Button
        type="submit"
        className="self-end"
        label={order.save}
        isPending={save.isPending}
      />
    </form>
  );
}
