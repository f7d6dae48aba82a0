import type { ReactElement } from "react";
import { Spinner } from "@/components/common/Spinner";
import { usePageWords } from "@/hooks/queries/useReading";
import { useSettled } from "@/hooks/useSettled";
import { useWords } from "@/hooks/useWords";

const PILL =
  "items-center gap-2 rounded-2xl bg-ink px-3 py-1.5 text-center text-xs text-paper";

interface Props {
  documentId: string;
  page: number;
  marksArea: boolean;
  keysId: string;
}

/** Floats over the pages, and says why words cannot be selected yet, or how. */
export function PageStatus({
  documentId,
  page,
  marksArea,
  keysId,
}: Props): ReactElement {
  const { reading } = useWords();
  const { isFetching, isError } = usePageWords(documentId, page, false);
  const isSlow = useSettled(isFetching, 500) && isFetching;
  const status =
    (marksArea && reading.areaHint) ||
    (isSlow && reading.recognising({ page })) ||
    (isError && reading.wordsFailed);
  return (
    <div className="pointer-events-none absolute inset-x-4 bottom-3 flex flex-col items-center gap-1">
      <div role="status">
        {status && (
          <p className={`flex ${PILL}`}>
            {isSlow && <Spinner size={12} />}
            {status}
          </p>
        )}
      </div>
      <p
        id={keysId}
        className={`hidden group-has-[:focus-visible]:flex ${PILL}`}
      >
        {reading.keys}
      </p>
    </div>
  );
}
