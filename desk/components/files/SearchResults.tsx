import type { UploadedDocument } from "@bidcheck/contract";
import type { SearchHit } from "@bidcheck/contract/desk/reading";
import { type ReactElement, useState } from "react";
import { Notice } from "@/components/common/Notice";
import { QueryState } from "@/components/common/QueryState";
import { TARGET_TINT } from "@/constants/theme";
import { useSearch } from "@/hooks/queries/useReading";
import { useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { describePlace } from "@/utils/passage";

export function SearchResults({ text }: { text: string }): ReactElement {
  const words = useWords();
  const { reading } = words;
  const { checkId, files, show } = useReview();
  const [chosen, setChosen] = useState<SearchHit>();

  function row(
    file: UploadedDocument,
    hit: SearchHit,
    key: number,
  ): ReactElement {
    const {
      page,
      at,
      boxes,
      text: line,
      marked: { start, end },
    } = hit;
    const quote = line.slice(start, end);
    return (
      <li key={key}>
        <button
          type="button"
          aria-current={hit === chosen}
          onClick={() => {
            setChosen(hit);
            show(file, { page, at, boxes, quote, isHit: true });
          }}
          className={`w-full rounded-xl p-2 text-left text-xs ${hit === chosen ? "bg-progress/10" : "hover:bg-canvas"}`}
        >
          <span className="block font-semibold text-muted">
            {describePlace(words, hit)}
          </span>
          {line.slice(0, start)}
          <mark className={`rounded-sm font-semibold text-ink ${TARGET_TINT}`}>
            {quote}
          </mark>
          {line.slice(end)}
        </button>
      </li>
    );
  }

  return (
    <QueryState query={useSearch(checkId, text)}>
      {({ hits, more, complete, progress, unreadable }) => (
        <div className="flex flex-col gap-2 pt-2 [overflow-wrap:anywhere]">
          {!complete && (
            <Notice tone="progress" title={reading.stillReading(progress)}>
              {reading.moreMayCome}
            </Notice>
          )}
          <p role="status" className="px-2 text-xs text-muted">
            {(complete || hits.length > 0) &&
              reading.hitCount({ count: hits.length })}{" "}
            {more && reading.moreHits}
          </p>
          {files.map((file) => {
            const own = hits.filter(({ documentId }) => documentId === file.id);
            const isUnreadable = unreadable.includes(file.id);
            return (
              (own.length > 0 || isUnreadable) && (
                <div key={file.id} className="border-t pt-2">
                  <h2 className="px-2 pb-1 text-[13px] font-semibold">
                    {file.fileName}
                  </h2>
                  {isUnreadable && (
                    <Notice tone="waiting" title={reading.notSearched} />
                  )}
                  <ul>{own.map((hit, at) => row(file, hit, at))}</ul>
                </div>
              )
            );
          })}
        </div>
      )}
    </QueryState>
  );
}
