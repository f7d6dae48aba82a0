import { Files } from "lucide-react";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import { EmptyState } from "@/components/common/EmptyState";
import { useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { DocumentPane } from "./DocumentPane";

/** Two documents stand side by side where both can be read so, and otherwise one above the other. */
export function DocumentPanes(): ReactElement {
  const { reading } = useWords();
  const { panes, files, show } = useReview();
  const open = useStore(panes).flatMap(({ file: { id }, target }) =>
    files.filter((file) => file.id === id).map((file) => ({ file, target })),
  );

  useEffect(() => {
    const first = files.find(({ role }) => role === "bid") ?? files[0];
    if (open.length < panes.getState().length) panes.setState(open, true);
    if (open.length === 0 && first) show(first);
  });

  return (
    <div className="grid min-w-80 flex-1 auto-rows-fr grid-cols-[repeat(auto-fit,minmax(min(26rem,100%),1fr))] gap-2">
      {files.length === 0 && (
        <EmptyState
          icon={Files}
          title={reading.noFiles}
          hint={reading.typeInstead}
        />
      )}
      {open.map((pane, at) => (
        <DocumentPane
          key={pane.file.id}
          {...pane}
          onClose={
            open.length > 1
              ? () => panes.setState(open.toSpliced(at, 1), true)
              : undefined
          }
        />
      ))}
    </div>
  );
}
