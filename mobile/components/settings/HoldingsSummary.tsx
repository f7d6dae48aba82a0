import { type Holdings, isUnfinished } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Group, Row } from "@/components/common/Row";
import { strings } from "@/constants/strings";
import { useChecks } from "@/hooks/queries/useChecks";
import { formatDate } from "@/utils/dates";

/** What a deletion takes, stops and leaves, as the server counts it. */
export function HoldingsSummary({
  holdings,
}: {
  holdings: Holdings;
}): ReactElement {
  const text = strings.deletion;
  const { checks, documents, ticks, unfinishedChecks, retained } = holdings;
  const unfinished = useChecks().data?.filter((check) =>
    isUnfinished(check.status),
  );

  return (
    <>
      <Group
        title={text.goes}
        footnote={retained.length === 0 ? text.nothingKept : undefined}
      >
        <Row
          icon="clipboard"
          label={text.checks(checks)}
          hint={text.checksHint}
        />
        <Row
          icon="file-text"
          label={text.documents(documents)}
          hint={text.documentsHint}
        />
        <Row
          icon="check-square"
          label={text.ticks(ticks)}
          hint={text.ticksHint}
        />
        <Row icon="key" label={text.access} hint={text.accessHint} />
      </Group>

      {unfinishedChecks > 0 && (
        <Group
          title={text.unfinished(unfinishedChecks)}
          footnote={text.unfinishedHint}
        >
          {unfinished?.map((check) => (
            <Row
              key={check.id}
              icon="clock"
              tone="waiting"
              label={check.tenderTitle}
              labelLines={2}
              hint={`${check.orderRef} · ${strings.checks.status[check.status]}`}
            />
          ))}
        </Group>
      )}

      {retained.length > 0 && (
        <Group title={text.kept} footnote={text.keptHint}>
          {retained.map(({ orderRef, until }) => (
            <Row
              key={orderRef}
              icon="archive"
              label={text.keptOrder(orderRef)}
              hint={text.keptUntil(formatDate(until))}
            />
          ))}
        </Group>
      )}
    </>
  );
}
