import type { UseQueryResult } from "@tanstack/react-query";
import { CloudAlert } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { describeError, isTransient } from "@/api/errors";
import { useWords } from "@/hooks/useWords";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Spinner } from "./Spinner";

export function Loading({ label }: { label?: string }): ReactElement {
  const { common } = useWords();
  return (
    <p role="status" className="m-auto flex items-center gap-2 p-6 text-muted">
      <Spinner />
      {label ?? common.loading}
    </p>
  );
}

interface Props<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** What was loaded stays through a lost connection, but not once the server refuses it. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactNode {
  const words = useWords();
  const { data, error } = query;
  const mayPass = isTransient(error);
  if (data !== undefined && mayPass) return children(data);
  if (!error) return <Loading />;
  return (
    <EmptyState icon={CloudAlert} title={describeError(words, error)}>
      {mayPass && (
        <Button
          variant="secondary"
          label={words.common.retry}
          isPending={query.isFetching}
          onPress={() => query.refetch()}
        />
      )}
    </EmptyState>
  );
}
