import type { Report } from "@bidcheck/contract";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Hint, Text } from "@/components/common/Text";
import { colors } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { CorrectionNote } from "./CorrectionNote";

const SHOWN_AT_FIRST = 3;

const WithdrawnList = memo(function WithdrawnList({
  withdrawn,
}: Pick<Report, "withdrawn">): ReactElement {
  const { correction: text, report } = useWords();
  const [all, setAll] = useState(false);
  return (
    <Card flush className="gap-1.5 px-4 py-3">
      <View className="flex-row gap-3">
        <View className="pt-0.5">
          <Icon name="slash" size={16} color={colors.muted} />
        </View>
        <View className="flex-1 gap-1">
          <Text variant="smallStrong" level={2}>
            {text.withdrawn}
          </Text>
          {(all ? withdrawn : withdrawn.slice(0, SHOWN_AT_FIRST)).map(
            ({ number, title }) => (
              <Hint key={number} numberOfLines={2}>
                {report.numbered({ number, title })}
              </Hint>
            ),
          )}
        </View>
      </View>
      {withdrawn.length > SHOWN_AT_FIRST && (
        <Button
          variant="quiet"
          label={
            all ? text.readLess : text.allWithdrawn({ count: withdrawn.length })
          }
          onPress={() => setAll(!all)}
        />
      )}
    </Card>
  );
});

/** Above a corrected report's findings: the note, and what was withdrawn. */
export function CorrectionSummary({
  report: { revisedAt, note, withdrawn },
}: {
  report: Report;
}): ReactElement {
  return (
    <View className="gap-2.5">
      <CorrectionNote revisedAt={revisedAt} note={note} />
      {withdrawn.length > 0 && <WithdrawnList withdrawn={withdrawn} />}
    </View>
  );
}
