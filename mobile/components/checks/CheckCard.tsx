import type { Check } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, Divider } from "@/components/common/Card";
import { Deadline } from "@/components/common/Deadline";
import { Text } from "@/components/common/Text";
import { useLargeText } from "@/hooks/useLargeText";
import { useWords } from "@/hooks/useWords";
import { CheckBadges } from "./CheckBadges";
import { OpenRisks } from "./OpenRisks";
import { UploadMark } from "./UploadMark";

interface Props {
  check: Check;
  onPress: () => void;
}

export function CheckCard({ check, onPress }: Props): ReactElement {
  const words = useWords();
  const large = useLargeText();
  return (
    <Card onPress={onPress} className="gap-3">
      <CheckBadges check={check} />
      <View className="gap-1">
        <Text variant="label" numberOfLines={large ? 6 : 3}>
          {check.tenderTitle}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={large ? 4 : 2}>
          {check.authority}
        </Text>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" tone="muted" className="max-w-full">
            {words.checks.order({ orderRef: check.orderRef })}
          </Text>
          {check.status === "waiting_for_documents" && (
            <UploadMark checkId={check.id} />
          )}
        </View>
      </View>
      {check.report && <OpenRisks check={check} />}
      <Divider />
      <Deadline check={check} />
    </Card>
  );
}
