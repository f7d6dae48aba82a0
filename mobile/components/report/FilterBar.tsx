import type { Category, Report } from "@bidcheck/contract";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { colors } from "@/constants/theme";
import { useReportView } from "@/hooks/useReportView";
import { useWords } from "@/hooks/useWords";
import { setFilter } from "@/services/reports/view";
import { haptics } from "@/utils/haptics";
import { pressOnSpace } from "@/utils/pressOnSpace";
import { FindingSearch } from "./FindingSearch";
import { SendList } from "./SendList";

interface PillProps {
  checkId: string;
  filter: "hideFixed" | "byDocument";
  icon: IconName;
  on: boolean;
}

const Pill = memo(function Pill({
  checkId,
  filter,
  icon,
  on,
}: PillProps): ReactElement {
  const label = useWords().report[filter];
  const toggle = (): void => {
    haptics.press();
    setFilter(checkId, { [filter]: !on });
  };
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      aria-label={label}
      repeats
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`my-1 flex-row items-center gap-1.5 rounded-3xl border px-2.5 py-1.5 ${on ? "border-ink bg-ink" : "border-hairline bg-paper"}`}
      >
        <Icon name={icon} size={14} color={on ? colors.paper : colors.ink} />
        <Text
          variant="captionStrong"
          tone={on ? "paper" : "ink"}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
});

interface Props {
  report: Report;
  category: Category;
  /** One line, without the search, which then stands above the list. */
  wide?: boolean;
}

export function FilterBar({
  report: { checkId },
  category,
  wide = false,
}: Props): ReactElement {
  const { hideFixed, byDocument } = useReportView(checkId);
  const send = <SendList checkId={checkId} category={category} />;
  const pills = (
    <View className="shrink flex-row flex-wrap gap-x-2">
      <Pill
        checkId={checkId}
        filter="hideFixed"
        icon="eye-off"
        on={hideFixed}
      />
      <Pill
        checkId={checkId}
        filter="byDocument"
        icon="file-text"
        on={byDocument}
      />
    </View>
  );
  return wide ? (
    <View className="flex-row items-center gap-2">
      {pills}
      {send}
    </View>
  ) : (
    <View className="-mb-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <FindingSearch checkId={checkId} />
        </View>
        {send}
      </View>
      {pills}
    </View>
  );
}
