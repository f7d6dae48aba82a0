import type { Report } from "@bidcheck/contract";
import { useMemo } from "react";
import { useSteadyList } from "./useSteadyList";

/** The earlier revision's rows with today's ticks. A finding that was replaced keeps the tick it had. */
function withTicksOf(latest: Report, earlier: Report): Report {
  const current = new Map(
    latest.findings.map((finding) => [finding.id, finding]),
  );
  const findings = earlier.findings.map((finding) => ({
    ...finding,
    tick: (current.get(finding.id) ?? finding).tick,
  }));
  return { ...earlier, findings };
}

/** A correction moves rows, so a list that is in use takes it only when asked. Ticks never wait. */
export function useSettledReport(
  latest: Report | undefined,
): ReturnType<typeof useSteadyList<Report | undefined>> {
  const list = useSteadyList(
    latest,
    latest ? `${latest.id} ${latest.revision}` : "",
  );
  const { shown: held, behind } = list;
  const shown = useMemo(
    () => (behind && latest && held ? withTicksOf(latest, held) : latest),
    [behind, latest, held],
  );
  return { ...list, shown };
}
