import type { CheckDetail, DocumentRequest } from "@bidcheck/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { Group, Row } from "@/components/common/Row";
import { Hint, Text } from "@/components/common/Text";
import { useOutbox } from "@/hooks/useOutbox";
import { useWords } from "@/hooks/useWords";
import { hasArrived } from "@/services/uploads/outbox";
import { endOfRequest, filesOfRequest } from "@/utils/requestFiles";

const END_LOOKS = {
  fulfilled: { icon: "check", tone: "done" },
  removed: { icon: "slash", tone: "waiting" },
  closed: { icon: "minus", tone: "neutral" },
} as const;

interface Props {
  check: CheckDetail;
  request: DocumentRequest;
}

function OpenRequest({ check, request }: Props): ReactElement {
  const text = useWords().checks;
  const navigation = useNavigation();
  const { files = [], missing = [], transfer } = useOutbox(request.id) ?? {};
  const received = filesOfRequest(check, request.id);
  const unsent = [...files, ...missing].filter(
    (file) => !hasArrived(file, received),
  ).length;
  return (
    <View className="gap-3 p-4">
      <View className="gap-1">
        <Text variant="label">{request.label}</Text>
        {request.note ? <Hint selectable>{request.note}</Hint> : null}
      </View>
      {unsent > 0 && (
        <Chip
          tone="waiting"
          icon="paperclip"
          label={text.unsent({ count: unsent })}
        />
      )}
      {unsent === 0 && received.length > 0 && !transfer && (
        <Chip tone="waiting" icon="alert-circle" label={text.lastTapMissing} />
      )}
      <Button
        icon="upload"
        label={text.upload}
        spokenLabel={text.uploadFor({ label: request.label })}
        onPress={() =>
          navigation.navigate("Upload", {
            checkId: check.id,
            requestId: request.id,
          })
        }
      />
    </View>
  );
}

/** Open requests, then how the others ended, for as long as the check is under way. */
export function Requests({
  check,
}: {
  check: CheckDetail;
}): ReactElement | null {
  const text = useWords().checks;
  const { status, documentRequests: requests } = check;
  const inHand = status === "being_checked" && requests.length > 0;
  if (status !== "waiting_for_documents" && !inHand) return null;
  return (
    <Group title={text.requests}>
      {requests.length === 0 && (
        <Row
          icon="inbox"
          label={text.nothingRequested}
          hint={text.nothingRequestedHint}
        />
      )}
      {requests
        .filter(({ open }) => open)
        .map((request) => (
          <OpenRequest key={request.id} check={check} request={request} />
        ))}
      {requests
        .filter(({ open }) => !open)
        .map((request) => {
          const end = endOfRequest(check, request);
          return (
            <Row
              key={request.id}
              label={request.label}
              hint={text.requestEnd[end]}
              {...END_LOOKS[end]}
            />
          );
        })}
    </Group>
  );
}
