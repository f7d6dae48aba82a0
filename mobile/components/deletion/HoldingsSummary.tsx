import type { ReactElement } from "react";
import { Group, Row } from "@/components/common/Row";
import { useWords } from "@/hooks/useWords";
import type { Summary } from "@/services/deletion/summary";
import { formatDate } from "@/utils/dates";
import { OpenChecks } from "./OpenChecks";

interface Props {
  summary: Summary;
  wholeAccount: boolean;
}

/** What a deletion takes, stops and leaves, as the server counts it. */
export function HoldingsSummary({
  summary,
  wholeAccount,
}: Props): ReactElement {
  const words = useWords();
  const text = words.deletion;
  const { checks, documents, ticks, retained } = summary.holdings;
  const only = wholeAccount ? undefined : summary.checks[0];
  return (
    <>
      <OpenChecks checks={summary.checks} />
      <Group
        title={text.goes}
        footnote={retained.length === 0 ? text.nothingKept : undefined}
      >
        <Row
          icon="clipboard"
          label={only?.tenderTitle ?? text.checks({ count: checks })}
          labelLines={3}
          hint={text.checksHint}
        />
        <Row
          icon="file-text"
          label={text.documents({ count: documents })}
          hint={text.documentsHint}
        />
        <Row
          icon="check-square"
          label={text.ticks({ count: ticks })}
          hint={text.ticksHint}
        />
        {wholeAccount && (
          <Row icon="key" label={text.access} hint={text.accessHint} />
        )}
      </Group>

      {retained.length > 0 && (
        <Group title={text.kept} footnote={text.keptHint}>
          {retained.map((order) => (
            <Row
              key={order.orderRef}
              icon="archive"
              label={text.keptOrder({ orderRef: order.orderRef })}
              hint={text.keptUntil({ date: formatDate(words, order.untilDay) })}
            />
          ))}
        </Group>
      )}
    </>
  );
}
