import type { Finding } from "@bidcheck/contract";
import type { ReactElement, ReactNode } from "react";
import { Platform, type Role, View } from "react-native";
import { Card } from "@/components/common/Card";
import { Chip } from "@/components/common/Chip";
import { Icon, IconTile } from "@/components/common/Icon";
import { Hint, Text } from "@/components/common/Text";
import { ChangeBanner } from "@/components/correction/ChangeMark";
import { CATEGORY_LOOKS } from "@/components/report/categoryLooks";
import { colors, TONES } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { placeOf } from "@/services/reports/place";

// iOS has no such role.
const BLOCK_QUOTE = Platform.select({ web: "blockquote" as Role });

interface Props {
  finding: Finding;
  /** Beside the category. */
  action?: ReactNode;
}

/** What is wrong, where it stands, and what to do. Every word is shown as it was written. */
export function FindingText({ finding, action }: Props): ReactElement {
  const words = useWords();
  const { report, finding: text } = words;
  const look = CATEGORY_LOOKS[finding.category];
  return (
    <>
      <View className="gap-2 px-1">
        <View className="flex-row items-center justify-between gap-2">
          <View className="shrink">
            <Chip
              label={words.terms.categories[finding.category].nameOfOne}
              {...look}
            />
          </View>
          {action}
        </View>
        <Text variant="heading" level={2} selectable>
          {report.numbered(finding)}
        </Text>
      </View>

      <ChangeBanner finding={finding} />

      <Card className="gap-3.5">
        <View className="flex-row items-center gap-3">
          <IconTile name="file-text" />
          <View className="flex-1">
            <Text variant="smallStrong" selectable>
              {finding.documentName}
            </Text>
            <Hint>{placeOf(words, finding)}</Hint>
          </View>
        </View>
        {finding.quote === null ? (
          <Hint>{text.noQuote}</Hint>
        ) : (
          <View
            role={BLOCK_QUOTE}
            className="border-l-[3px] py-0.5 pl-3.5"
            style={{ borderLeftColor: TONES[look.tone].color }}
          >
            <Text selectable>{finding.quote}</Text>
          </View>
        )}
      </Card>

      <View className={`gap-2 rounded-2xl p-4 ${TONES.progress.tint}`}>
        <View className="flex-row items-center gap-1.5">
          <Icon name="arrow-right-circle" size={16} color={colors.progress} />
          <Text
            variant="smallStrong"
            tone="progress"
            level={3}
            className="shrink"
          >
            {words.terms.recommendation}
          </Text>
        </View>
        <Text selectable>{finding.recommendation}</Text>
      </View>
    </>
  );
}
