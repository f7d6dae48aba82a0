import type { Report } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Sheet } from "@/components/common/Sheet";
import { Tappable } from "@/components/common/Tappable";
import { Hint, Text } from "@/components/common/Text";
import { colors, TONES } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { formatDateTime } from "@/utils/dates";

/** A correction in brief, above the findings. It opens the whole note and what was withdrawn. */
export function CorrectionSummary({
  report: { revisedAt, note, withdrawn },
}: {
  report: Report;
}): ReactElement | null {
  const words = useWords();
  const text = words.correction;
  const [open, setOpen] = useState(false);
  if (!revisedAt) return null;
  const title = text.corrected({ when: formatDateTime(words, revisedAt) });
  return (
    <>
      <Tappable
        role="button"
        onPress={() => setOpen(true)}
        className={`min-h-11 flex-row items-center gap-1 rounded-2xl py-2 pr-2 pl-3 active:opacity-60 ${TONES.progress.tint}`}
      >
        <View className="flex-1">
          <Text variant="captionStrong" tone="progress">
            {title}
          </Text>
          {note ? (
            <Text variant="caption" numberOfLines={2}>
              {note}
            </Text>
          ) : null}
          {withdrawn.length > 0 && (
            <Text variant="captionStrong">
              {text.withdrawnCount({ count: withdrawn.length })}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" size={16} color={colors.progress} />
      </Tappable>
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {note ? <Text selectable>{note}</Text> : null}
        {withdrawn.length > 0 && (
          <View className="gap-1 rounded-2xl bg-canvas px-4 py-3">
            <Text variant="smallStrong" level={3}>
              {text.withdrawn}
            </Text>
            {withdrawn.map((one) => (
              <Hint key={one.number}>{words.report.numbered(one)}</Hint>
            ))}
          </View>
        )}
      </Sheet>
    </>
  );
}
