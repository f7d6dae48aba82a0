import {
  MAX_PASSAGE_LENGTH,
  MAX_REFERENCES,
  MAX_TITLE_LENGTH,
} from "@bidcheck/contract";
import { citationsOf, type DraftFinding } from "@bidcheck/contract/desk/drafts";
import {
  ArrowDown,
  ArrowLeft,
  ArrowUp,
  Check,
  Plus,
  Trash2,
} from "lucide-react";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Notice } from "@/components/common/Notice";
import { TextField } from "@/components/common/TextField";
import { tickedIn, useReport } from "@/hooks/queries/useReport";
import { useFindings, useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import {
  blankCitation,
  changeFinding,
  closeFinding,
  moveFinding,
} from "@/services/draft/edits";
import { CategoryChoice } from "./CategoryChoice";
import { CitationCard } from "./CitationCard";

export function FindingEditor({
  finding,
}: {
  finding: DraftFinding;
}): ReactElement {
  const { writing, terms } = useWords();
  const { check, edit } = useReview();
  const { key, category, references } = finding;
  const change = (fields: Partial<DraftFinding>): void =>
    edit(changeFinding(key, fields));
  const isTicked = tickedIn(useReport(check)).has(finding.number);
  const alike = useFindings().filter(
    (one) => one.finding.category === category,
  );
  const place = alike.findIndex((one) => one.finding.key === key);

  const [opener] = useState(document.activeElement as HTMLElement | null);
  function close(): void {
    flushSync(() => edit(closeFinding));
    opener?.focus({ preventScroll: true });
  }

  // Words that were selected in the tender must not hide below an empty form.
  const [ownIsLast] = useState(
    !finding.own.documentId && references.length > 0,
  );
  const citations = ownIsLast
    ? [...references, finding.own]
    : citationsOf(finding);
  const lastReference = references.length - Number(ownIsLast);
  const cards = useRef<HTMLDivElement>(null);
  const shownCount = useRef(references.length);
  useEffect(() => {
    if (references.length > shownCount.current)
      cards.current?.children[lastReference]?.scrollIntoView({
        block: "nearest",
      });
    shownCount.current = references.length;
  }, [references.length, lastReference]);

  function moving(step: number): { isDisabled: boolean; onPress(): void } {
    const other = alike[place + step]?.finding.key;
    return {
      isDisabled: !other,
      onPress: () => edit(moveFinding(key, category, other)),
    };
  }

  const title = writing.finding({ label: alike[place]?.label ?? "" });
  return (
    <form
      aria-label={title}
      onSubmit={(event) => event.preventDefault()}
      onKeyDown={(event) => {
        if (event.key !== "Enter" || !(event.ctrlKey || event.metaKey)) return;
        event.preventDefault();
        close();
      }}
      className="absolute inset-0 flex flex-col"
    >
      <div className="flex h-11 shrink-0 items-center border-b px-1.5">
        <IconButton
          icon={ArrowLeft}
          label={writing.allFindings}
          onPress={close}
        />
        <h2 className="ml-1 flex-1 font-semibold">{title}</h2>
        <IconButton icon={ArrowUp} label={writing.moveUp} {...moving(-1)} />
        <IconButton icon={ArrowDown} label={writing.moveDown} {...moving(1)} />
        <IconButton
          icon={Trash2}
          label={writing.remove}
          onPress={() => {
            change({ deleted: true });
            close();
          }}
        />
      </div>
      <div className="relative flex flex-1 flex-col gap-3 overflow-y-auto p-3">
        {finding.contested && (
          <Notice tone="waiting" title={writing.gaps.contested}>
            {writing.contestedHint}
            <Button
              variant="small"
              label={writing.keepVersion}
              onPress={() => change({ contested: false })}
            />
          </Notice>
        )}
        <CategoryChoice
          value={category}
          onChange={(chosen) => change({ category: chosen })}
        />
        <TextField
          autoFocus
          label={writing.title}
          placeholder={writing.titleHint}
          lines={1}
          maxLength={MAX_TITLE_LENGTH}
          value={finding.title}
          onChange={(typed) => change({ title: typed.replaceAll("\n", " ") })}
        />
        <TextField
          label={terms.recommendation}
          placeholder={writing.recommendationHint}
          lines={3}
          maxLength={MAX_PASSAGE_LENGTH}
          value={finding.recommendation}
          onChange={(recommendation) => change({ recommendation })}
        />
        {isTicked && (
          <Notice tone="done" title={writing.tickedHint}>
            <label className="flex min-h-6 items-center gap-2">
              <input
                type="checkbox"
                className="size-4 accent-done"
                checked={finding.keepTick}
                onChange={({ target }) => change({ keepTick: target.checked })}
              />
              {writing.keepTick}
            </label>
          </Notice>
        )}
        <div ref={cards} className="flex flex-col gap-2">
          {citations.map((citation) => (
            <CitationCard
              key={citation.key}
              finding={finding}
              citation={citation}
            />
          ))}
        </div>
        {references.length < MAX_REFERENCES && (
          <div className="flex items-center gap-2 rounded-xl border border-dashed border-outline/60 py-1.5 pl-2.5 pr-1 text-xs text-muted">
            <p className="flex-1">{writing.selectMore}</p>
            <IconButton
              icon={Plus}
              label={writing.typeReference}
              onPress={() =>
                change({
                  references: [...references, blankCitation("requirement")],
                })
              }
            />
          </div>
        )}
      </div>
      <div className="flex items-center gap-3 border-t p-3">
        <kbd className="font-sans text-xs text-muted">Ctrl + Enter</kbd>
        <Button
          icon={Check}
          label={writing.done}
          className="flex-1"
          onPress={close}
        />
      </div>
    </form>
  );
}
