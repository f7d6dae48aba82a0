import type { DraftFinding } from "@bidcheck/contract/desk/drafts";
import type { ReactNode } from "react";
import { FindingRow } from "@/components/draft/FindingRow";
import type { LabelledFinding } from "@/utils/findingLabels";

/** Shows nothing while it has no items. */
export function Group({
  title,
  items,
}: {
  title: string;
  items: ReactNode[];
}): ReactNode {
  if (items.length === 0) return null;
  return (
    <div>
      <h3 className="group-label pb-1">
        {title} · {items.length}
      </h3>
      <ul aria-label={title} className="[overflow-wrap:anywhere]">
        {[...items.entries()].map(([at, item]) => (
          <li
            key={at}
            className={typeof item === "string" ? "py-0.5" : "-mx-2"}
          >
            {item}
          </li>
        ))}
      </ul>
    </div>
  );
}

interface Props {
  title: string;
  rows: (LabelledFinding & { remark?: string })[];
  onOpen(finding: DraftFinding): void;
}

export function Remarks({ title, rows, onOpen }: Props): ReactNode {
  return (
    <Group
      title={title}
      items={rows.map((row) => (
        <FindingRow key={row.finding.key} {...row} onOpen={onOpen} />
      ))}
    />
  );
}
