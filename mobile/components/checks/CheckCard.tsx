import type { Check } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, Divider } from "@/components/common/Card";
import { Deadline } from "@/components/common/Deadline";
import { Caption, Hint, Text } from "@/components/common/Text";
import { useLargeText } from "@/hooks/useLargeText";
import { useUploadState } from "@/hooks/useOutbox";
import { useWords } from "@/hooks/useWords";
import { CheckBadges } from "./CheckBadges";
import { OpenCounts } from "./OpenCounts";

interface Props {
  check: Check;
  onPress: () => void;
}

export function CheckCard({ check, onPress }: Props): ReactElement {
  const words = useWords();
  const large = useLargeText();
  const upload = useUploadState(check.id);
  return (
    <Card onPress={onPress} className="gap-3">
      <CheckBadges check={check} />
      <View className="gap-1">
        <Text variant="label" numberOfLines={large ? 6 : 3}>
          {check.tenderTitle}
        </Text>
        <Hint numberOfLines={large ? 4 : 2}>{check.authority}</Hint>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Caption className="max-w-full">
            {words.checks.order({ orderRef: check.orderRef })}
          </Caption>
          {check.status === "waiting_for_documents" && upload && (
            <Text
              variant="captionStrong"
              tone={upload === "sending" ? "progress" : "waiting"}
              className="max-w-full"
            >
              {words.checks.uploadState[upload]}
            </Text>
          )}
        </View>
      </View>
      {check.report && <OpenCounts check={check} />}
      <Divider />
      <Deadline check={check} />
    </Card>
  );
}
