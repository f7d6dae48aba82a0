import type { NotificationEvent } from "@bidcheck/contract";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconTile } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { PinnedText } from "@/components/common/PinnedText";
import { Tappable } from "@/components/common/Tappable";
import { useListedCheck } from "@/hooks/queries/useChecks";
import { useWords } from "@/hooks/useWords";
import { banners, hideBanners, tapBanner } from "@/services/push/banners";

const SHOWN_MS = 12_000;
const MOST_SHOWN = 3;
const FLOAT = { boxShadow: "0 6px 24px rgba(32, 34, 44, 0.22)" };

function Notice({ event }: { event: NotificationEvent }): ReactElement {
  const words = useWords();
  const check = useListedCheck(event.checkId);
  useEffect(() => {
    const timer = setTimeout(
      () => hideBanners((shown) => shown === event),
      SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [event]);
  return (
    <View
      className="w-full max-w-form flex-row items-center rounded-2xl bg-paper pr-1"
      style={FLOAT}
    >
      <Tappable
        role="button"
        onPress={() => tapBanner(event)}
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
      >
        <IconTile name="bell" tone="accent" />
        <View className="flex-1">
          <PinnedText variant="smallStrong">
            {words.terms.news[event.type]}
          </PinnedText>
          {check && (
            <PinnedText variant="caption" tone="muted" numberOfLines={1}>
              {check.tenderTitle}
            </PinnedText>
          )}
        </View>
      </Tappable>
      <IconButton
        icon="x"
        variant="bare"
        label={words.notifications.dismiss}
        onPress={() => hideBanners((shown) => shown === event)}
      />
    </View>
  );
}

function Waiting({ count }: { count: number }): ReactElement {
  const text = useWords().notifications;
  return (
    <View
      className="max-w-full flex-row items-center rounded-full bg-paper pl-4"
      style={FLOAT}
    >
      <PinnedText variant="caption" tone="muted" className="shrink">
        {text.waiting({ count })}
      </PinnedText>
      <Tappable
        role="button"
        onPress={() => hideBanners(() => true)}
        className="min-h-11 justify-center px-4 active:opacity-60"
      >
        <PinnedText variant="smallStrong" tone="accent">
          {text.dismissAll}
        </PinnedText>
      </Tappable>
    </View>
  );
}

/** The web version's notifications. On a phone the system draws them, and this stays empty. */
export function NotificationBanners(): ReactElement {
  const { events } = useStore(banners);
  return (
    <View
      role="log"
      pointerEvents="box-none"
      className="absolute inset-x-3 top-2 items-center gap-2"
    >
      {events.slice(0, MOST_SHOWN).map((event) => (
        <Notice key={event.id} event={event} />
      ))}
      {events.length > MOST_SHOWN && (
        <Waiting count={events.length - MOST_SHOWN} />
      )}
    </View>
  );
}
