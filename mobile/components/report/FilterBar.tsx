import type { Category, Report } from "@bidcheck/contract";
import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactElement, useRef } from "react";
import { Pressable, type TextInput, View } from "react-native";
import { Icon, type IconName } from "@/components/common/Icon";
import { SearchField } from "@/components/common/SearchField";
import { Text } from "@/components/common/Text";
import { colors } from "@/constants/theme";
import { useReportView } from "@/hooks/useReportView";
import { useShortcuts } from "@/hooks/useShortcuts";
import { useWords } from "@/hooks/useWords";
import { setFilter } from "@/services/reports/view";
import { haptics } from "@/utils/haptics";
import { pressOnSpace } from "@/utils/pressOnSpace";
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

interface Props {
  report: Report;
  category: Category;
  /** All on one line, and `/` goes to the search. */
  wide?: boolean;
}

export function FilterBar({
  report: { checkId },
  category,
  wide = false,
}: Props): ReactElement {
  const text = useWords().report;
  const { search, hideFixed, byDocument } = useReportView(checkId);
  const field = useRef<TextInput>(null);
  useShortcuts({ "/": () => field.current?.focus() }, useIsFocused() && wide);
  const send = <SendList checkId={checkId} category={category} />;
  return (
    <View
      className={
        wide
          ? "min-w-[460px] flex-1 flex-row items-center gap-2"
          : "-mb-2 gap-1 pt-1"
      }
    >
      <View className={`flex-row items-center gap-2 ${wide ? "flex-1" : ""}`}>
        <View className="flex-1">
          <SearchField
            ref={field}
            label={text.search}
            placeholder={text.searchHint}
            value={search}
            onChangeText={(typed) => setFilter(checkId, { search: typed })}
          />
        </View>
        {!wide && send}
      </View>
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
      {wide && send}
    </View>
  );
}
