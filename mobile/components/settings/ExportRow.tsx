import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/common/IconButton";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Row } from "@/components/common/Row";
import { useWords } from "@/hooks/useWords";
import { cancelExport, exportStore, startExport } from "@/services/dataExport";
import { formatSize } from "@/utils/formatSize";

/** The expected size is an estimate, so the bar is never full before the end. */
const NEARLY_FULL = 0.95;

export function ExportRow(): ReactElement {
  const words = useWords();
  const text = words.dataExport;
  const { progress, problem } = useStore(exportStore);
  if (!progress) {
    return (
      <Row
        icon={problem ? "alert-circle" : "download"}
        tone={problem ? "waiting" : undefined}
        label={text.title}
        hint={
          problem
            ? text.problem({
                outcome: text.outcomes[problem.outcome],
                cause: problem.cause(words),
              })
            : text.hint
        }
        onPress={() => void startExport()}
      />
    );
  }
  const { bytes, expectedBytes } = progress;
  return (
    <View>
      <Row
        icon="download"
        tone="progress"
        label={text.downloading}
        hint={
          bytes > 0
            ? text.progress({ received: formatSize(words, bytes) })
            : text.preparing
        }
        trailing={
          <IconButton
            icon="x"
            variant="bare"
            label={text.cancel}
            onPress={cancelExport}
          />
        }
      />
      <View className="px-4 pb-4">
        <ProgressBar
          tone="progress"
          label={text.downloading}
          value={
            expectedBytes ? Math.min(NEARLY_FULL, bytes / expectedBytes) : 0
          }
        />
      </View>
    </View>
  );
}
