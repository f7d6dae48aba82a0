import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Scroll } from "@/components/common/Screen";
import type { FileSaving } from "@/hooks/useFileSaving";
import { useWords } from "@/hooks/useWords";

export function FileView({ saving }: { saving: FileSaving }): ReactElement {
  const text = useWords().upload;
  return (
    <Scroll>
      <EmptyState
        icon="download"
        tone="progress"
        title={text.noViewer}
        message={text.noViewerHint}
      >
        <Button
          label={text.download}
          busy={saving.bytes !== undefined}
          onPress={saving.start}
        />
      </EmptyState>
    </Scroll>
  );
}
