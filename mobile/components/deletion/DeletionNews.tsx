import type { Words } from "@bidcheck/catalogue";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useStore } from "zustand";
import { describeError, hasCode } from "@/api/errors";
import { Notice } from "@/components/common/Notice";
import { COLUMN } from "@/components/common/Screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useSession } from "@/hooks/useSession";
import { useWords } from "@/hooks/useWords";
import { cachedCheck, cachedDetail } from "@/services/checks/queries";
import {
  type Deletion,
  deletions,
  forget,
  hide,
} from "@/services/deletion/pending";
import type { Target } from "@/services/deletion/targets";

function nameOf(words: Words, target: Target): string | undefined {
  if (target.kind === "account") return undefined;
  if (target.kind === "file") {
    const files = cachedDetail(target.checkId)?.documents;
    return files?.find(({ id }) => id === target.documentId)?.fileName;
  }
  const check = cachedCheck(target.checkId);
  return check && words.checks.order({ orderRef: check.orderRef });
}

function explain(
  words: Words,
  { phase, error }: Deletion,
  signedIn: boolean,
): string {
  const text = words.deletion;
  if (phase === "unknown") return signedIn ? text.asking : text.signInToSee;
  if (!signedIn) return text.signInToRepeat;
  if (hasCode(error, "too_late", "session_expired")) return text.notCarriedOut;
  return hasCode(error, "summary_changed")
    ? text.outdated
    : describeError(words, error);
}

function DeletionNotice({ deletion }: { deletion: Deletion }): ReactElement {
  const words = useWords();
  const text = words.deletion;
  const signedIn = useSession().phase === "signedIn";
  const { target, phase } = deletion;
  const refused = phase === "refused";
  const title = (refused ? text.refused : text.unconfirmed)[target.kind];
  const name = signedIn ? nameOf(words, target) : undefined;
  const message = [name, explain(words, deletion, signedIn)]
    .filter(Boolean)
    .join("\n");
  useAnnouncement(`${title}. ${message}`);
  const dismiss = {
    label: text.acknowledge,
    onPress: () => void (refused ? forget : hide)(target),
  };
  return (
    <Notice
      icon={refused ? "alert-circle" : "help-circle"}
      tone={refused ? "accent" : "waiting"}
      title={title}
      message={message}
      action={refused || !signedIn ? dismiss : undefined}
    />
  );
}

/** Under every screen, until it is settled or acknowledged: a deletion that failed or is unconfirmed. */
export function DeletionNews({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const all = Object.values(useStore(deletions));
  // One at a time, and first the one that can be acknowledged.
  const news =
    all.find(({ phase }) => phase === "refused") ??
    all.find(({ phase }) => phase === "unknown");
  return (
    <>
      <SafeAreaInsetsContext value={news ? { ...insets, bottom: 0 } : insets}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
      {news && (
        <View className={COLUMN} style={{ paddingBottom: insets.bottom }}>
          <DeletionNotice deletion={news} />
        </View>
      )}
    </>
  );
}
