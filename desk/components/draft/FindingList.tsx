import { type Category, categorySchema } from "@bidcheck/contract";
import { TextSelect, Undo2 } from "lucide-react";
import {
  type DOMAttributes,
  memo,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useRef,
  useState,
} from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { tickedIn, useReport } from "@/hooks/queries/useReport";
import { useCitationPlaces } from "@/hooks/useCitationPlaces";
import { useDraft, useFindings, useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { changeFinding, moveFinding } from "@/services/draft/edits";
import type { LabelledFinding } from "@/utils/findingLabels";
import { FindingRow } from "./FindingRow";

export function DeletedFindings(): ReactNode {
  const { writing } = useWords();
  const { edit } = useReview();
  const deleted = useDraft(({ content }) => content.findings).filter(
    (finding) => finding.deleted,
  );
  if (deleted.length === 0) return null;
  return (
    <div className="pl-2">
      <h3 className="group-label pb-1 pt-3">
        {writing.deleted} · {deleted.length}
      </h3>
      {deleted.map(({ key, title, own }) => {
        const name = title || own.quote || writing.untitled;
        return (
          <div key={key} className="flex items-center gap-2">
            <s className="flex-1 truncate text-muted">{name}</s>
            <IconButton
              icon={Undo2}
              label={writing.bringBack({ title: name })}
              onPress={() => edit(changeFinding(key, { deleted: false }))}
            />
          </div>
        );
      })}
    </div>
  );
}

export function FindingList(): ReactElement {
  // Deferred, so that the open finding never waits for a long list behind it.
  return <Groups findings={useDeferredValue(useFindings())} />;
}

/** By category. A row can be dragged to another's place, or onto a category's heading. */
const Groups = memo(function Groups({
  findings,
}: {
  findings: LabelledFinding[];
}): ReactNode {
  const { writing, terms } = useWords();
  const { check, edit } = useReview();
  const { open } = useCitationPlaces();
  const ticked = tickedIn(useReport(check));
  const dragged = useRef<string>(null);
  const [over, setOver] = useState<string>();
  const lookOf = (target: string): string =>
    `rounded-xl ${over === target ? "bg-progress/10" : ""}`;

  const dropTarget = (
    category: Category,
    key?: string,
  ): DOMAttributes<HTMLElement> => ({
    onDragOver(event) {
      if (!dragged.current) return;
      event.preventDefault();
      setOver(key ?? category);
    },
    onDrop: () =>
      dragged.current && edit(moveFinding(dragged.current, category, key)),
  });

  if (findings.length === 0)
    return (
      <EmptyState
        icon={TextSelect}
        title={writing.empty}
        hint={writing.emptyHint}
      />
    );
  return categorySchema.options.map((category) => {
    const group = findings.filter(
      ({ finding }) => finding.category === category,
    );
    const { name } = terms.categories[category];
    return (
      <div key={category} className="pt-1">
        <h3
          {...dropTarget(category)}
          className={`group-label p-2 pb-1 ${lookOf(category)}`}
        >
          {name} · {group.length}
        </h3>
        <ul aria-label={name}>
          {group.map(({ finding, label }) => (
            <li
              key={finding.key}
              draggable
              onDragStart={() => {
                dragged.current = finding.key;
              }}
              onDragEnd={() => {
                dragged.current = null;
                setOver(undefined);
              }}
              {...dropTarget(category, finding.key)}
              className={lookOf(finding.key)}
            >
              <FindingRow
                finding={finding}
                label={label}
                isTicked={ticked.has(finding.number)}
                onOpen={open}
              />
            </li>
          ))}
        </ul>
      </div>
    );
  });
});
