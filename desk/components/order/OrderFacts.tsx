import type { ProviderCheck } from "@bidcheck/contract/desk/checks";
import { Link } from "@tanstack/react-router";
import { Pencil } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { BidderAddress } from "@/components/checks/CheckFacts";
import { Taker } from "@/components/checks/Taker";
import { BUTTON_LOOKS, Button } from "@/components/common/Button";
import { Section } from "@/components/common/Section";
import { useMe } from "@/hooks/queries/useMe";
import { useWords } from "@/hooks/useWords";

export type Move = "start" | "refund" | "erase";

export function OrderFacts({
  check,
  onMove,
}: {
  check: ProviderCheck;
  onMove(move: Move): void;
}): ReactElement {
  const { order, terms, checks } = useWords();
  const isAdmin = useMe()?.role === "admin";
  const { email, status } = check;
  const facts: [string, ReactNode][] = [
    [order.fields.email, <BidderAddress key="address" check={check} />],
    [order.fields.tenderTitle, check.tenderTitle],
    [terms.authority, check.authority],
    [terms.tenderRef, `${check.tenderRef} · ${terms.countries[check.country]}`],
  ];
  const offer = (move: Move): ReactElement => (
    <Button
      variant={move === "start" ? "primary" : "small"}
      className={move === "start" ? "w-full" : "flex-1"}
      label={order.moves[move].name}
      onPress={() => onMove(move)}
    />
  );
  return (
    <Section
      title={checks.order(check)}
      action={
        (email || check.addressNeeded) && (
          <Link
            to="/checks/$checkId/edit"
            params={{ checkId: check.id }}
            className={`${BUTTON_LOOKS.small} shrink-0`}
          >
            <Pencil size={14} />
            {order.edit}
          </Link>
        )
      }
    >
      <dl className="flex flex-col gap-2">
        {facts.map(([name, value]) => (
          <div key={name}>
            <dt className="text-xs text-muted">{name}</dt>
            <dd className="font-semibold">{value}</dd>
          </div>
        ))}
      </dl>
      {email && status !== "refunded" && <Taker check={check} />}
      <div className="flex flex-wrap gap-2 border-t pt-3 empty:hidden">
        {email && status === "waiting_for_documents" && offer("start")}
        {isAdmin && status !== "refunded" && offer("refund")}
        {isAdmin && email && offer("erase")}
      </div>
    </Section>
  );
}
