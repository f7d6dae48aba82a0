import type { UploadedDocument } from "@bidcheck/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { RequestAddress } from "@/api/endpoints/documents";
import { Button } from "@/components/common/Button";
import { PinnedText } from "@/components/common/PinnedText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useOutbox } from "@/hooks/useOutbox";
import { useWords } from "@/hooks/useWords";
import { announceUnfinished, sendOutbox } from "@/services/uploads/send";

interface Props {
  to: RequestAddress;
  /** The files that the server already holds for the request. */
  received: UploadedDocument[];
}

/** Send, with how it went beside it, where a long list cannot scroll that out of sight. */
export function SendControls({ to, received }: Props): ReactElement {
  const words = useWords();
  const text = words.upload;
  const navigation = useNavigation();
  const {
    files = [],
    missing = [],
    transfer,
    preparing,
    failure,
  } = useOutbox(to.requestId) ?? {};
  const busy = Boolean(transfer || preparing);
  const finishing = !busy && files.length === 0 && received.length > 0;
  const anyway = finishing && received.some(({ problem }) => problem);
  const without = finishing && missing.length > 0;
  const warning = failure?.(words) ?? (anyway ? text.problemHint : undefined);
  const leftOut =
    missing.length > 0 ? text.leftOut({ count: missing.length }) : undefined;
  useAnnouncement(warning ?? (without ? leftOut : undefined));

  async function send(): Promise<void> {
    const { kind } = await sendOutbox(to, { anyway: anyway || without });
    if (navigation.isFocused()) {
      if (kind === "fulfilled") navigation.goBack();
    } else if (kind === "failed" || kind === "problem") {
      await announceUnfinished(to);
    }
  }

  function label(): string {
    if (transfer) return text.sending;
    if (preparing) return text.preparing;
    if (anyway) return text.sendAnyway;
    if (failure) return words.common.retry;
    if (without) return text.finishWithout;
    if (finishing) return text.finish;
    return files.length > 0
      ? text.sendFiles({ count: files.length })
      : text.send;
  }

  return (
    <>
      {warning && (
        <PinnedText role="alert" variant="smallStrong" tone="accent">
          {warning}
        </PinnedText>
      )}
      {leftOut && (files.length > 0 || finishing) && (
        <PinnedText variant="smallStrong" tone="accent">
          {leftOut}
        </PinnedText>
      )}
      {finishing && !warning && !without && (
        <PinnedText variant="smallStrong" tone="waiting">
          {text.lastTap}
        </PinnedText>
      )}
      {/* Not in the place of Send, where a double tap would hit it. */}
      {transfer && (
        <View className="-my-1 flex-row items-center">
          <PinnedText variant="caption" tone="muted" className="flex-1">
            {text.sendingHint}
          </PinnedText>
          <Button
            variant="quiet"
            label={words.common.cancel}
            onPress={() => transfer.abort()}
          />
        </View>
      )}
      <Button
        variant={anyway || without ? "secondary" : "primary"}
        label={label()}
        busy={busy}
        disabled={!busy && files.length === 0 && !finishing}
        onPress={send}
      />
    </>
  );
}
