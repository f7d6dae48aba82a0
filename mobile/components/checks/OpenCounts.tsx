import { type Check, isOver } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/common/Chip";
import { CATEGORY_LOOKS } from "@/components/report/categoryLooks";
import { useNow } from "@/hooks/useNow";
import { useOpenCounts } from "@/hooks/useReportProgress";
import { useWords } from "@/hooks/useWords";

const FINISHED = { icon: "check", tone: "done" } as const;

/** What is left to do. It turns green only when both categories are finished. */
export function OpenCounts({ check }: { check: Check }): ReactElement {
  const text = useWords().checks;
  const open = useOpenCounts(check);
  const over = isOver(check, useNow());
  const finished = open.rejection_risk + open.to_check === 0;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {(["rejection_risk", "to_check"] as const).map((category) => {
        const count = open[category];
        return (
          <Chip
            key={category}
            label={
              count > 0
                ? text.open[category]({ count })
                : text.noneOpen[category]
            }
            {...(count > 0 && CATEGORY_LOOKS[category])}
            {...(finished && FINISHED)}
            {...(over && { tone: "neutral" })}
          />
        );
      })}
    </View>
  );
}
