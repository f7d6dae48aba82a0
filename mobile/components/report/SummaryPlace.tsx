import type { Report } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { GoneRow } from "@/components/common/GoneRow";
import { CorrectionSummary } from "@/components/correction/CorrectionSummary";
import { useWords } from "@/hooks/useWords";

interface Props {
  report: Report;
  wide: boolean;
  /** The rows below must not move, so only the room of the summary before is kept. */
  held: boolean;
}

/** Where the last correction is summed up, above the rows. */
export function SummaryPlace({
  report,
  wide,
  held,
}: Props): ReactElement | null {
  const text = useWords().correction;
  const [height, setHeight] = useState(0);
  const frame = wide ? "border-b border-b-hairline bg-canvas p-2" : "pt-3";
  if (held ? height === 0 : !report.revisedAt) return null;
  return held ? (
    <GoneRow title={text.correctedAgain} height={height} className={frame} />
  ) : (
    <View
      className={frame}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <CorrectionSummary report={report} />
    </View>
  );
}
