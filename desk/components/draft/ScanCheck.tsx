import type { RecognisedWords } from "@bidcheck/contract/desk/drafts";
import type { ReactElement } from "react";
import { QueryState } from "@/components/common/QueryState";
import { usePagePicture } from "@/hooks/queries/useReading";
import { useObjectUrl } from "@/hooks/useObjectUrl";
import { useWords } from "@/hooks/useWords";
import { turnAspect, turnBox } from "@/utils/geometry";

const PICTURE_HEIGHT = 32;
/** In line heights, so that no accent or comma is cut off. */
const MARGIN = 0.2;

interface Props {
  documentId: string;
  page: number;
  read: RecognisedWords;
}

/** Each word's enlarged picture, above what recognition made of it. */
export function ScanCheck({
  documentId,
  page,
  read: { words, turns, aspect },
}: Props): ReactElement {
  const { writing } = useWords();
  const picture = usePagePicture(documentId, page, "normal");
  const url = useObjectUrl(picture.data);
  const pageWidth = turnAspect(aspect, turns);
  return (
    <QueryState query={picture}>
      {() => (
        <ul aria-label={writing.scanWords} className="flex flex-wrap gap-1">
          {[...words.entries()].map(([at, { text, box, doubtful }]) => {
            const { x, y, width, height } = turnBox(box, turns);
            const margin = height * MARGIN;
            const crop = [
              x * pageWidth - margin,
              y - margin,
              width * pageWidth + 2 * margin,
              height + 2 * margin,
            ];
            return (
              <li
                key={at}
                className={`flex max-w-full flex-col items-center overflow-hidden rounded-md border bg-paper ${doubtful ? "border-waiting font-semibold text-waiting-deep ring-1 ring-waiting" : ""}`}
              >
                <svg
                  aria-hidden="true"
                  viewBox={crop.join(" ")}
                  height={PICTURE_HEIGHT}
                  className="max-w-full"
                >
                  <image
                    href={url}
                    width={1}
                    height={1}
                    preserveAspectRatio="none"
                    transform={`scale(${pageWidth} 1) rotate(${turns * 90} 0.5 0.5)`}
                  />
                </svg>
                <span
                  className={`px-1 ${doubtful ? "underline decoration-wavy" : ""}`}
                >
                  {text.replaceAll("\ufffd", "?")}
                </span>
                {doubtful && (
                  <span className="sr-only">{writing.doubtful}</span>
                )}
              </li>
            );
          })}
        </ul>
      )}
    </QueryState>
  );
}
