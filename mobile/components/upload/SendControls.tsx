import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { RequestAddress } from "@/api/endpoints/documents";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { strings } from "@/constants/strings";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useOutbox } from "@/hooks/useOutbox";
import { sendOutbox } from "@/services/uploads/send";

const text = strings.upload;

interface Props {
  to: RequestAddress;
  /** Whether the server already holds a file for the request. */
  received: boolean;
}

/** Send, with how it went beside it, where a long list cannot scroll that out of sight. */
export function SendControls({ to, received }: Props): ReactElement {
  const navigation = useNavigation();
  const {
    files = [],
    notAdded = [],
    transfer,
    preparing,
    failure,
  } = useOutbox(to.requestId) ?? {};
  useAnnouncement(failure);

  async function send(): Promise<void> {
    const fulfilled = await sendOutbox(to);
    if (fulfilled && navigation.isFocused()) navigation.goBack();
  }

  function label(): string {
    if (transfer) return text.sending;
    if (preparing) return text.preparing;
    if (failure) return strings.common.retry;
    return files.length === 0 && received
      ? text.finish
      : text.send(files.length);
  }

  const busy = Boolean(transfer || preparing);
  return (
    <>
      {failure && (
        <Text
          role="alert"
          variant="smallStrong"
          tone="accent"
          maxFontSizeMultiplier={1.5}
        >
          {failure}
        </Text>
      )}
      {notAdded.length > 0 && files.length > 0 && (
        <Text variant="smallStrong" tone="accent" maxFontSizeMultiplier={1.5}>
          {text.leftOut(notAdded.length)}
        </Text>
      )}
      {/* Not in the place of Send, where a double tap would hit it. */}
      {transfer && (
        <View className="-my-1 flex-row items-center">
          <Text
            variant="small"
            tone="muted"
            maxFontSizeMultiplier={1.5}
            className="flex-1"
          >
            {text.sendingHint}
          </Text>
          <Button
            variant="quiet"
            label={strings.common.cancel}
            onPress={() => transfer.abort()}
          />
        </View>
      )}
      <Button
        label={label()}
        busy={busy}
        disabled={!busy && files.length === 0 && !received}
        onPress={send}
      />
    </>
  );
}
