import { Link, useNavigate, useParams } from "@tanstack/react-router";
import { BookOpen } from "lucide-react";
import { type ReactElement, useState } from "react";
import { startCheck } from "@/api/endpoints/checks";
import { actOnCheck, eraseCheck } from "@/api/endpoints/orders";
import { CheckHeader } from "@/components/checks/CheckHeader";
import { BUTTON_LOOKS } from "@/components/common/Button";
import { ChangeDialog } from "@/components/common/ChangeDialog";
import { QueryState } from "@/components/common/QueryState";
import { Column } from "@/components/common/Section";
import { History } from "@/components/order/History";
import { type Move, OrderFacts } from "@/components/order/OrderFacts";
import { OrderFiles } from "@/components/order/OrderFiles";
import { Requests } from "@/components/order/Requests";
import { useCheck } from "@/hooks/queries/useChecks";
import { useWords } from "@/hooks/useWords";

const MOVES: Record<Move, (id: string) => Promise<unknown>> = {
  start: startCheck,
  refund: (id) => actOnCheck(id, "refund"),
  erase: eraseCheck,
};

export function OrderScreen(): ReactElement {
  const { order, checks } = useWords();
  const params = useParams({ from: "/checks/$checkId/order" });
  const navigate = useNavigate();
  const query = useCheck(params.checkId);
  const [move, setMove] = useState<Move>();
  const known = query.data;
  return (
    <>
      <CheckHeader check={known}>
        {known?.email && known.status !== "refunded" && (
          <Link
            to="/checks/$checkId"
            params={params}
            activeOptions={{ exact: true }}
            className={BUTTON_LOOKS.secondary}
          >
            <BookOpen size={16} />
            {order.toReview}
          </Link>
        )}
      </CheckHeader>
      <Column>
        <QueryState query={query}>
          {(check) => (
            <div
              key={check.id}
              className="grid grid-cols-[24rem_minmax(0,1fr)] items-start gap-3"
            >
              <div className="flex flex-col gap-3">
                <OrderFacts check={check} onMove={setMove} />
                {check.email && <History check={check} />}
              </div>
              {check.email && (
                <div className="flex flex-col gap-3">
                  <OrderFiles check={check} />
                  <Requests check={check} />
                </div>
              )}
            </div>
          )}
        </QueryState>
      </Column>
      {move && known && (
        <ChangeDialog
          action={order.moves[move].name}
          run={() => MOVES[move](known.id).then(() => move)}
          onClose={(made) =>
            made === "erase"
              ? navigate({ to: "/", replace: true })
              : setMove(undefined)
          }
        >
          <p className="font-semibold">
            {checks.order(known)} · {known.tenderTitle}
          </p>
          <p>{order.moves[move].effect}</p>
        </ChangeDialog>
      )}
    </>
  );
}
