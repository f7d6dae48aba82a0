import { sortByDeadline } from "@bidcheck/contract";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CheckCard } from "@/components/checks/CheckCard";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { QueryState } from "@/components/common/QueryState";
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

export function ChecksScreen({
  navigation,
}: ScreenProps<"Checks">): ReactElement {
  const text = strings.checks;
  const { email } = useSession();
  const checks = useChecks();
  const { blocked } = useNotifications(Boolean(checks.data?.length));
  const now = useNow();
  const pull = usePullToRefresh(checks.refetch);
  const { bottom } = useSafeAreaInsets();

  return (
    <Screen
      title={text.title}
      subtitle={email}
      back={false}
      scroll={false}
      action={
        <IconButton
          icon="settings"
          label={text.settings}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <WhileVisible>
        <FlashList
          data={sortByDeadline(checks.data ?? [], now)}
          keyExtractor={(check) => check.id}
          // Otherwise a new check, with the nearest deadline, would arrive out of sight above the first.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: 16,
            paddingBottom: bottom + 24,
          }}
          ListHeaderComponent={
            <View className="gap-3">
              <QueryState query={checks} />
              {blocked && <BlockedBanner />}
            </View>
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
      </WhileVisible>
    </Screen>
  );
}
