import { hoursLeft } from "@bidcheck/contract";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { CheckCard } from "@/components/checks/CheckCard";
import { ChecksSkeleton } from "@/components/checks/CheckSkeletons";
import { PastChecksHeading } from "@/components/checks/PastChecksHeading";
import { Banner } from "@/components/common/Banner";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { Notice } from "@/components/common/Notice";
import { QueryState, StaleNotice } from "@/components/common/QueryState";
import { Screen, usePullToRefresh } from "@/components/common/Screen";
import { SearchField } from "@/components/common/SearchField";
import { Text } from "@/components/common/Text";
import { WhileVisible } from "@/components/common/WhileVisible";
import { SupportLine } from "@/components/support/SupportLine";
import type { ScreenProps } from "@/constants/routes";
import { useAccountLanguage } from "@/hooks/queries/useAccountLanguage";
import { useChecks } from "@/hooks/queries/useChecks";
import { useNotifications } from "@/hooks/useNotifications";
import { useNow } from "@/hooks/useNow";
import { useSession } from "@/hooks/useSession";
import { useSteadyList } from "@/hooks/useSteadyList";
import { useWords } from "@/hooks/useWords";
import { openSystemSettings } from "@/services/systemSettings";
import { type CheckRow, checkRows, SHORT_LIST } from "@/utils/checkRows";

/** What sets a card's place and height. */
const shapeOf = (row: CheckRow, now: number): string =>
  "count" in row
    ? row.id
    : [
        row.id,
        row.status,
        row.tenderTitle,
        row.authority,
        hoursLeft(row, now) !== undefined,
      ].join();

function BlockedBanner(): ReactElement {
  const text = useWords().notifications;
  return (
    <Banner
      icon="bell-off"
      title={text.denied}
      message={text.deniedHint}
      action={{ label: text.openSettings, onPress: openSystemSettings }}
    />
  );
}

export function ChecksScreen({
  navigation,
}: ScreenProps<"Checks">): ReactElement {
  const { checks: text, common, support } = useWords();
  // This screen lies under all others for as long as someone is signed in.
  useAccountLanguage();
  const { email } = useSession();
  const checks = useChecks();
  const { blocked } = useNotifications(Boolean(checks.data?.length));
  const now = useNow();
  const [search, setSearch] = useState("");
  const [unfolded, setUnfolded] = useState(false);
  const long = (checks.data?.length ?? 0) > SHORT_LIST;
  const rows = checkRows(checks.data ?? [], now, { search, unfolded });
  const list = useSteadyList(
    { rows, blocked, long },
    rows.map((row) => shapeOf(row, now) + blocked + long).join(),
    `${unfolded} ${search}`,
  );
  const pull = usePullToRefresh(() => checks.refetch().finally(list.catchUp));

  return (
    <Screen
      title={text.title}
      subtitle={email}
      back={false}
      scroll={false}
      notice={
        <>
          {list.behind && (
            <Notice
              icon="refresh-cw"
              tone="progress"
              title={text.changed}
              action={{ label: common.show, onPress: list.catchUp }}
            />
          )}
          <StaleNotice query={checks} />
        </>
      }
      action={
        <IconButton
          icon="settings"
          label={text.settings}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      {list.shown.long && (
        <View className="px-4 pb-1">
          <SearchField
            label={text.search}
            placeholder={text.searchHint}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      <WhileVisible>
        <View {...list.surface}>
          <FlashList
            data={list.shown.rows}
            keyExtractor={(row) => row.id}
            keyboardShouldPersistTaps="handled"
            // Otherwise a new check, with the nearest deadline, would arrive out of sight above the first.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: 16,
              paddingBottom: 24,
            }}
            ListHeaderComponent={
              <>
                <QueryState query={checks} skeleton={<ChecksSkeleton />} />
                {list.shown.blocked && <BlockedBanner />}
              </>
            }
            ListEmptyComponent={
              long ? (
                <EmptyState
                  icon="search"
                  title={text.noMatch}
                  message={text.noMatchHint}
                />
              ) : (
                checks.data && (
                  <EmptyState
                    icon="inbox"
                    tone="accent"
                    title={text.emptyTitle}
                    message={text.emptyHint}
                  >
                    <Text
                      variant="captionStrong"
                      tone="muted"
                      className="text-center"
                    >
                      {text.emptyAddress({ email })}
                    </Text>
                    <View className="pt-4">
                      <SupportLine question={support.missingOrder} />
                    </View>
                  </EmptyState>
                )
              )
            }
            renderItem={({ item }) => (
              <View className="pt-3">
                {"count" in item ? (
                  <PastChecksHeading
                    count={item.count}
                    unfolded={unfolded}
                    onPress={() => setUnfolded(!unfolded)}
                  />
                ) : (
                  <CheckCard
                    check={item}
                    onPress={() =>
                      navigation.navigate("CheckDetail", { checkId: item.id })
                    }
                  />
                )}
              </View>
            )}
            {...pull}
          />
        </View>
      </WhileVisible>
    </Screen>
  );
}
