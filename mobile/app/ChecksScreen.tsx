import { type Check, sortByDeadline } from "@bidcheck/contract";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CheckCard } from "@/components/checks/CheckCard";
import { ChecksSkeleton } from "@/components/checks/CheckSkeletons";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { Notice } from "@/components/common/Notice";
import { QueryState, StaleNotice } from "@/components/common/QueryState";
import { Screen, usePullToRefresh } from "@/components/common/Screen";
import { Text } from "@/components/common/Text";
import { WhileVisible } from "@/components/common/WhileVisible";
import { BlockedBanner } from "@/components/notifications/BlockedBanner";
import type { ScreenProps } from "@/constants/routes";
import { strings } from "@/constants/strings";
import { useChecks } from "@/hooks/queries/useChecks";
import { useNotifications } from "@/hooks/useNotifications";
import { useNow } from "@/hooks/useNow";
import { useSession } from "@/hooks/useSession";
import { useSteadyList } from "@/hooks/useSteadyList";

/** What sets a card's place and height. */
const shapeOf = (check: Check): string =>
  [check.id, check.status, check.tenderTitle, check.authority].join();

export function ChecksScreen({
  navigation,
}: ScreenProps<"Checks">): ReactElement {
  const text = strings.checks;
  const { email } = useSession();
  const checks = useChecks();
  const { blocked } = useNotifications(Boolean(checks.data?.length));
  const now = useNow();
  const sorted = sortByDeadline(checks.data ?? [], now);
  const list = useSteadyList(
    { sorted, blocked },
    sorted.map((check) => shapeOf(check) + blocked).join(),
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
              action={{ label: strings.common.show, onPress: list.catchUp }}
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
      <WhileVisible>
        <View {...list.surface}>
          <FlashList
            data={list.shown.sorted}
            keyExtractor={(check) => check.id}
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
              checks.data && (
                <EmptyState
                  icon="inbox"
                  title={text.emptyTitle}
                  message={text.emptyHint}
                >
                  <Text
                    variant="captionStrong"
                    tone="muted"
                    className="text-center"
                  >
                    {text.emptyAddress(email)}
                  </Text>
                </EmptyState>
              )
            }
            renderItem={({ item }) => (
              <View className="pt-3">
                <CheckCard
                  check={item}
                  onPress={() =>
                    navigation.navigate("CheckDetail", { checkId: item.id })
                  }
                />
              </View>
            )}
            {...pull}
          />
        </View>
      </WhileVisible>
    </Screen>
  );
}
