import type { Words } from "@bidcheck/catalogue";
import type { Check, ReportSummary } from "@bidcheck/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { OpenRisks } from "@/components/checks/OpenRisks";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Group } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { CorrectionNote } from "@/components/correction/CorrectionNote";
import { TONES } from "@/constants/theme";
import { useCorrectionOf } from "@/hooks/queries/useCorrection";
import { useNow } from "@/hooks/useNow";
import { useWords } from "@/hooks/useWords";
import { formatDateTime } from "@/utils/dates";

const COUNTS = [
  ["rejection_risk", "countRejection", "accent"],
  ["to_check", "countToCheck", "waiting"],
  ["in_order", "countInOrder", "done"],
] as const;

interface Props {
  check: Check;
}

function Summary({
  check,
  report,
}: Props & { report: ReportSummary }): ReactElement {
  const { checks: text, terms, reportPdf } = useWords();
  const navigation = useNavigation();
  const correction = useCorrectionOf(check);
  const params = { checkId: check.id };
  return (
    <Group title={text.summary}>
      <View className="gap-3 p-4">
        <CorrectionNote {...correction} />
        <View className="flex-row flex-wrap gap-2">
          {COUNTS.map(([category, count, tone]) => (
            <View
              key={count}
              accessible
              className={`max-w-full grow rounded-xl p-2.5 ${TONES[tone].tint}`}
            >
              <Text variant="title" tone={tone}>
                {report[count]}
              </Text>
              <Text variant="captionStrong" tone={tone}>
                {terms.categories[category].name}
              </Text>
            </View>
          ))}
        </View>
        <OpenRisks check={check} />
        <Button
          label={text.openReport}
          onPress={() => navigation.navigate("Report", params)}
        />
        <Button
          variant="secondary"
          icon="download"
          label={reportPdf.download}
          onPress={() => navigation.navigate("ReportPdf", params)}
        />
      </View>
    </Group>
  );
}

function estimateOf(
  words: Words,
  { estimatedReadyAt }: Check,
  now: number,
): string {
  const text = words.checks;
  if (!estimatedReadyAt) return text.noEstimate;
  return Date.parse(estimatedReadyAt) > now
    ? text.estimate({ when: formatDateTime(words, estimatedReadyAt, now) })
    : text.estimatePassed;
}

/** Where the check stands once it no longer waits for documents. */
export function Outcome({ check }: Props): ReactElement | null {
  const words = useWords();
  const text = words.checks;
  const { status, report } = check;
  const now = useNow();
  if (report) return <Summary check={check} report={report} />;
  if (status === "refunded") {
    return (
      <Banner
        icon="rotate-ccw"
        title={text.refunded}
        message={text.refundedHint}
      />
    );
  }
  if (status !== "being_checked") return null;
  return (
    <Banner
      icon="search"
      tone="progress"
      title={text.beingChecked}
      message={estimateOf(words, check, now)}
    />
  );
}
