import type { Report } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { type Query, QueryState } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { AbsentFinding } from "@/components/correction/AbsentFinding";

interface Props {
  title: string;
  /** As the address names it. */
  finding: string;
  query: Query & { data: Report | undefined };
  skeleton: ReactElement;
}

/** A finding's screen while its report loads, or when the address names nothing in it. */
export function NoFinding({
  title,
  finding,
  query,
  skeleton,
}: Props): ReactElement {
  return (
    <Screen title={title}>
      {query.data ? (
        <AbsentFinding report={query.data} finding={finding} />
      ) : (
        <QueryState query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
