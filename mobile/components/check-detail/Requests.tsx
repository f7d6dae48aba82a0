import type { CheckDetail, DocumentRequest } from "@bidcheck/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { Group, Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { strings } from "@/constants/strings";
import { useOutbox } from "@/hooks/useOutbox";

const text = strings.checks;

interface Props {
  checkId: string;
  request: DocumentRequest;
}

function OpenRequest({ checkId, request }: Props): ReactElement {
  const navigation = useNavigation();
  const unsent = useOutbox(request.id)?.files.length ?? 0;
  return (
    <View className="gap-3 p-4">
      <View className="gap-1">
        <Text variant="label">{request.label}</Text>
        {request.note ? (
          <Text variant="small" tone="muted" selectable>
            {request.note}
          </Text>
        ) : null}
      </View>
      {unsent > 0 && (
        <Chip tone="waiting" icon="paperclip" label={text.unsent(unsent)} />
      )}
      <Button
        icon="upload"
        label={text.upload}
        spokenLabel={text.uploadFor(request.label)}
        onPress={() =>
          navigation.navigate("Upload", { checkId, requestId: request.id })
        }
      />
    </View>
  );
}

/** Open requests while the check waits for them, then those that were fulfilled. */
export function Requests({
  check,
}: {
  check: CheckDetail;
}): ReactElement | null {
  const waiting = check.status === "waiting_for_documents";
  const fulfilled = check.documentRequests.filter((one) => one.fulfilled);
  const open = check.documentRequests.filter((one) => !one.fulfilled);
  const inHand = check.status === "being_checked" && fulfilled.length > 0;
  if (!waiting && !inHand) return null;
  return (
    <Group title={text.requests}>
      {check.documentRequests.length === 0 && (
        <Row
          icon="inbox"
          label={text.nothingRequested}
          hint={text.nothingRequestedHint}
        />
      )}
      {waiting &&
        open.map((request) => (
          <OpenRequest key={request.id} checkId={check.id} request={request} />
        ))}
      {fulfilled.map(({ id, label }) => (
        <Row
          key={id}
          icon="check"
          tone="done"
          label={label}
          hint={text.requestFulfilled}
        />
      ))}
    </Group>
  );
}
