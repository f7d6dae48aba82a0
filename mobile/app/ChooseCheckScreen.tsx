import { sortByDeadline } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryState, StaleNotice } from "@/components/common/QueryState";
import { Row } from "@/components/common/Row";
import { Screen } from "@/components/common/Screen";
import { SearchField } from "@/components/common/SearchField";
import { GroupSkeleton } from "@/components/common/Skeleton";
import { Hint } from "@/components/common/Text";
import type { ScreenProps } from "@/constants/routes";
import { useChecks } from "@/hooks/queries/useChecks";
import { useNow } from "@/hooks/useNow";
import { useWords } from "@/hooks/useWords";
import { matchingChecks } from "@/utils/checkRows";
import { searchWords } from "@/utils/search";

/** A list that fits on the screen needs no search. */
const SEARCH_FROM = 7;

export function ChooseCheckScreen({
  navigation,
}: ScreenProps<"ChooseCheck">): ReactElement {
  const words = useWords();
  const text = words.deletion;
  const checks = useChecks();
  const [typed, setTyped] = useState("");
  const all = sortByDeadline(checks.data ?? [], useNow());
  const listed = matchingChecks(all, searchWords(typed));

  return (
    <Screen
      title={text.chooseTitle}
      scroll={false}
      notice={<StaleNotice query={checks} />}
    >
      {(all.length >= SEARCH_FROM || typed !== "") && (
        <View className="px-4 pb-2">
          <SearchField
            label={text.search}
            placeholder={text.search}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
      )}
      {/* In a browser, FlashList throws when it loses a row while another screen covers it. */}
      <FlatList
        data={listed}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
        ListHeaderComponent={
          <>
            <Hint className="px-1 pb-2">{text.chooseHint}</Hint>
            <QueryState query={checks} skeleton={<GroupSkeleton rows={3} />} />
          </>
        }
        ListEmptyComponent={
          checks.data && (
            <EmptyState
              icon="inbox"
              title={all.length > 0 ? text.noMatch : text.noChecks}
            />
          )
        }
        renderItem={({ item }) => (
          <View className="py-1">
            <Card flush>
              <Row
                icon="clipboard"
                label={item.tenderTitle}
                labelLines={2}
                hint={text.standing({
                  orderRef: item.orderRef,
                  status: words.checks.status[item.status],
                })}
                onPress={() =>
                  navigation.navigate("DeleteCheck", { checkId: item.id })
                }
              />
            </Card>
          </View>
        )}
      />
    </Screen>
  );
}
