import type { ComponentProps, ReactElement } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryState } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";

interface Props extends ComponentProps<typeof QueryState> {
  title: string;
  /** What to say when the report is here and has nothing to show. */
  absent: string;
}

/** A finding's screen while its report loads, or when the address names nothing in it. */
export function NoFinding({ title, absent, ...state }: Props): ReactElement {
  return (
    <Screen title={title}>
      {state.query.data ? (
        <EmptyState icon="slash" tone="neutral" title={absent} />
      ) : (
        <QueryState {...state} />
      )}
    </Screen>
  );
}
