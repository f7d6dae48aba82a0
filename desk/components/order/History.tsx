import type { ProviderCheckDetail } from "@bidcheck/contract/desk/checks";
import { useQuery } from "@tanstack/react-query";
import { format } from "date-fns";
import { type ReactElement, useState } from "react";
import { listHistory } from "@/api/endpoints/orders";
import { Button } from "@/components/common/Button";
import { QueryState } from "@/components/common/QueryState";
import { Section } from "@/components/common/Section";
import { queryKeys } from "@/constants/queryKeys";
import { useWords } from "@/hooks/useWords";

export function History({
  check,
}: {
  check: ProviderCheckDetail;
}): ReactElement {
  const { history, queue, terms, dateLocale: locale } = useWords();
  const [shown, setShown] = useState(8);
  const query = useQuery({
    queryKey: queryKeys.history(check.id),
    queryFn: () => listHistory(check.id),
    refetchInterval: 60_000,
  });
  const names = new Map(
    check.documents.map((file) => [file.id, file.fileName]),
  );
  return (
    <Section title={history.title}>
      <QueryState query={query}>
        {(entries) => (
          <>
            <ol className="flex flex-col gap-2.5">
              {entries
                .slice(-shown)
                .reverse()
                .map(({ id, at, actor, action, documentId }) => (
                  <li key={id}>
                    <p>
                      <span className="font-semibold">
                        {history.actions[action]}
                      </span>
                      {documentId &&
                        `: ${names.get(documentId) ?? terms.removedFile}`}
                    </p>
                    <p className="text-xs text-muted">
                      {actor.name ?? history.actors[actor.kind]} ·{" "}
                      {format(at, `${terms.dates.dayInYear}, HH:mm`, {
                        locale,
                      })}
                    </p>
                  </li>
                ))}
            </ol>
            {entries.length > shown && (
              <Button
                variant="small"
                label={queue.more}
                onPress={() => setShown(shown + 100)}
              />
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
}
