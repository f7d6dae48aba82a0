import { sortByDeadline } from "@bidcheck/contract";
import { Link } from "@tanstack/react-router";
import type { ReactElement } from "react";
import { Deadline, StatusChip } from "@/components/checks/CheckFacts";
import { Header } from "@/components/common/Header";
import { QueryState } from "@/components/common/QueryState";
import { useChecks } from "@/hooks/queries/useChecks";
import { useWords } from "@/hooks/useWords";

export function QueueScreen(): ReactElement {
  const { desk } = useWords();
  return (
    <>
      <Header title={desk.title} />
      <main className="mx-auto flex w-full max-w-5xl flex-1 flex-col gap-2 p-3">
        <QueryState query={useChecks()}>
          {(checks) =>
            sortByDeadline(checks, Date.now()).map((check) => (
              <Link
                key={check.id}
                to="/checks/$checkId"
                params={{ checkId: check.id }}
                className="card flex items-center gap-4 p-4"
              >
                <span className="flex-1 font-semibold">
                  {check.tenderTitle}
                </span>
                <Deadline check={check} />
                <StatusChip check={check} />
              </Link>
            ))
          }
        </QueryState>
      </main>
    </>
  );
}
