import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "@/components/common/Icon";
import { SearchField } from "@/components/common/SearchField";
import { Text } from "@/components/common/Text";
import { strings } from "@/constants/strings";
import { colors } from "@/constants/theme";
import { useReportView } from "@/hooks/useReportView";
import { setFilter } from "@/services/reports/view";
import { haptics } from "@/utils/haptics";
import { pressOnSpace } from "@/utils/pressOnSpace";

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
  const label = strings.report[filter];
  const toggle = (): void => {
    haptics.press();
    setFilter(checkId, { [filter]: !on });
  };
  return (
    <Pressable
      role="switch"
      aria-checked={on}
      aria-label={label}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-3xl border px-3 py-1.5 ${on ? "border-ink bg-ink" : "border-hairline bg-paper"}`}
      >
        <Icon name={icon} size={14} color={on ? colors.paper : colors.ink} />
        <Text
          variant="smallStrong"
          tone={on ? "paper" : "ink"}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
});

export function FilterBar({ checkId }: { checkId: string }): ReactElement {
  const text = strings.report;
  const { search, hideFixed, byDocument } = useReportView(checkId);
  return (
    <View className="-mb-2 gap-1">
      <SearchField
        label={text.search}
        placeholder={text.searchHint}
        value={search}
        onChangeText={(typed) => setFilter(checkId, { search: typed })}
      />
      <View className="flex-row flex-wrap gap-x-2">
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
    </View>
  );
}
