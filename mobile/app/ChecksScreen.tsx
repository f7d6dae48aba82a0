import { type Check, hoursLeft, isOver } from "@bidcheck/contract";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { CheckCard } from "@/components/checks/CheckCard";
import { ChecksSkeleton } from "@/components/checks/CheckSkeletons";
import { PastChecksHeading } from "@/components/checks/PastChecksHeading";
import { Banner } from "@/components/common/Banner";
import { EmptyState } from "@/components/common/EmptyState";
import { GoneRow } from "@/components/common/GoneRow";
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
import { useHeldOrder } from "@/hooks/useHeldOrder";
import { useNotifications } from "@/hooks/useNotifications";
import { useNow } from "@/hooks/useNow";
import { useSession } from "@/hooks/useSession";
import { useWords } from "@/hooks/useWords";
import { openSystemSettings } from "@/services/systemSettings";
import { checkRows, PAST, SHORT_LIST } from "@/utils/checkRows";

/** What sets a card's height. */
const sizeOf = (check: Check, now: number): string =>
  [
    check.status,
    check.tenderTitle,
    check.authority,
    hoursLeft(check, now) !== undefined,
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
  const all = checks.data ?? [];
  const long = all.length > SHORT_LIST;
  const list = useHeldOrder(
    {
      keys: checkRows(all, now, { search, unfolded }),
      above: { blocked, long },
    },
    {
      view: `${unfolded} ${search}`,
      sizes: all.map((check) => sizeOf(check, now)).join(),
    },
  );
  const pull = usePullToRefresh(() => checks.refetch().finally(list.catchUp));

  const cards = useRef<FlashListRef<string>>(null);
  function rowAt(key: string, index: number): ReactElement {
    const check = all.find(({ id }) => id === key);
    if (!check && key !== PAST) {
      const height = cards.current?.getLayout(index)?.height;
      return <GoneRow title={text.gone} height={height} className="pt-3" />;
    }
    return (
      <View className="pt-3">
        {check ? (
          <CheckCard
            check={check}
            onPress={() => navigation.navigate("CheckDetail", { checkId: key })}
          />
        ) : (
          <PastChecksHeading
            count={all.filter((one) => isOver(one, now)).length}
            unfolded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </View>
    );
  }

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
      {list.above.long && (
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
            ref={cards}
            data={list.keys}
            keyExtractor={(key) => key}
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
                {list.above.blocked && <BlockedBanner />}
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
            renderItem={({ item, index }) => rowAt(item, index)}
            {...pull}
          />
        </View>
      </WhileVisible>
    </Screen>
  );
}
