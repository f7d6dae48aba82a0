import type { Words } from "@bidcheck/catalogue";
import type { DeletionReceipt } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/common/Banner";
import { useSession } from "@/hooks/useSession";
import { useWords } from "@/hooks/useWords";
import type { SessionEnd } from "@/services/session/state";
import type { UnsentWork } from "@/services/session/stored";
import { countUnsentFiles } from "@/services/uploads/outbox";
import { formatDate } from "@/utils/dates";

const ORDERS_NAMED = 3;

interface ExpiryProps {
  email: string;
  unsent?: UnsentWork;
}

function ExpiryBanner({ email, unsent }: ExpiryProps): ReactElement {
  const text = useWords().signIn;
  const { ticks = 0, files = 0 } = unsent ?? {};
  // Picked files wait only while the app stays open.
  const filesWaiting = countUnsentFiles();
  const sentences = [
    ticks > 0 && text.ticksWaiting({ count: ticks }),
    filesWaiting > 0 && text.filesWaiting({ count: filesWaiting }),
    ticks + filesWaiting > 0 ? text.signInAs({ email }) : text.signInAgain,
    files > filesWaiting && text.filesLost({ count: files - filesWaiting }),
  ];
  return (
    <Banner
      announce
      icon="lock"
      tone="progress"
      title={text.expired}
      message={sentences.filter(Boolean).join(" ")}
    />
  );
}

function summaryOf(
  words: Words,
  { deleted, retained }: DeletionReceipt,
): string {
  const { signIn: text, deletion } = words;
  const gone = text.deletedCounts({
    checks: deletion.checks({ count: deleted.checks }),
    files: deletion.documents({ count: deleted.documents }),
    ticks: deletion.ticks({ count: deleted.ticks }),
  });
  const count = retained.length;
  if (count === 0) return gone;
  const orders = retained
    .slice(0, ORDERS_NAMED)
    .map((order) =>
      text.orderUntil({
        orderRef: order.orderRef,
        date: formatDate(words, order.untilDay),
      }),
    )
    .join(", ");
  const more = count - ORDERS_NAMED;
  const kept =
    more > 0
      ? text.retainedSome({ count, orders, more })
      : text.retained({ count, orders });
  return `${gone} ${kept}`;
}

function EndBanner({ ended }: { ended: SessionEnd }): ReactElement {
  const words = useWords();
  const text = words.signIn;
  if (ended.reason === "expiry") return <ExpiryBanner {...ended} />;
  return ended.reason === "switch" ? (
    <Banner
      announce
      icon="link"
      tone="progress"
      title={text.switching}
      message={text.switchingHint}
    />
  ) : (
    <Banner
      announce
      icon="check-circle"
      tone="done"
      title={text.deleted}
      message={
        ended.receipt ? summaryOf(words, ended.receipt) : text.deletedUnseen
      }
    />
  );
}

export function SessionEndBanner(): ReactElement | undefined {
  const { ended } = useSession();
  return (
    ended && (
      <View className="rounded-2xl bg-paper">
        <EndBanner ended={ended} />
      </View>
    )
  );
}
