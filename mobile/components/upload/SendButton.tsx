import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { RequestAddress } from "@/api/endpoints/documents";
import { Button } from "@/components/common/Button";
import { strings } from "@/constants/strings";
import { useOutbox } from "@/hooks/useOutbox";
import { sendOutbox } from "@/services/uploads/send";

interface Props {
  to: RequestAddress;
  /** Whether the server already holds a file for the request. */
  received: boolean;
}

export function SendButton({ to, received }: Props): ReactElement {
  const text = strings.upload;
  const navigation = useNavigation();
  const {
    files = [],
    transfer,
    preparing,
    failure,
  } = useOutbox(to.requestId) ?? {};

  async function send(): Promise<void> {
    const fulfilled = await sendOutbox(to);
    if (fulfilled && navigation.isFocused()) navigation.goBack();
  }

  if (transfer) {
    return (
      <Button
        variant="secondary"
        label={strings.common.cancel}
        onPress={() => transfer.abort()}
      />
    );
  }
  if (preparing) return <Button busy label={text.preparing} onPress={send} />;
  const label =
    files.length === 0 && received ? text.finish : text.send(files.length);
  return (
    <Button
      label={failure ? strings.common.retry : label}
      disabled={files.length === 0 && !received}
      onPress={send}
    />
  );
}
