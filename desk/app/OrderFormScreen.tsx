import { useParams } from "@tanstack/react-router";
import type { ReactElement } from "react";
import { Header } from "@/components/common/Header";
import { QueryState } from "@/components/common/QueryState";
import { Column } from "@/components/common/Section";
import { OrderForm } from "@/components/order/OrderForm";
import { useCheck } from "@/hooks/queries/useChecks";
import { useWords } from "@/hooks/useWords";

export function NewOrderScreen(): ReactElement {
  return (
    <>
      <Header title={useWords().order.create} back={{ to: "/" }} />
      <Column narrow>
        <OrderForm />
      </Column>
    </>
  );
}

export function EditOrderScreen(): ReactElement {
  const params = useParams({ from: "/checks/$checkId/edit" });
  return (
    <>
      <Header
        title={useWords().order.edit}
        back={{ to: "/checks/$checkId/order", params }}
      />
      <Column narrow>
        <QueryState query={useCheck(params.checkId)}>
          {(check) => <OrderForm key={check.id} check={check} />}
        </QueryState>
      </Column>
    </>
  );
}
