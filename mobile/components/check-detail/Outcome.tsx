import type { Words } from "@bidcheck/catalogue";
import { type Check, isOver, type ReportSummary } from "@bidcheck/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { OpenCounts } from "@/components/checks/OpenCounts";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { LongNote } from "@/components/common/LongNote";
import { Group } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { CorrectionNote } from "@/components/correction/CorrectionNote";
import { colors, TONES } from "@/constants/theme";
import { useRemarks } from "@/hooks/queries/useRemarks";
import { useNow } from "@/hooks/useNow";
import { useOpenCounts } from "@/hooks/useReportProgress";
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

type ReportProps = Props & { report: ReportSummary };

/** A tile warns only while something in it is open, and can still be mended. */
function Tiles({ check, report }: ReportProps): ReactElement {
  const { terms } = useWords();
  const open = useOpenCounts(check);
  const over = isOver(check, useNow());
  return (
    <View className="flex-row flex-wrap gap-2">
      {COUNTS.map(([category, count, usual]) => {
        const warns = category !== "in_order";
        const finished = warns && open[category] === 0;
        const tone = finished || (warns && over) ? "neutral" : usual;
        return (
          <View
            key={count}
            accessible
            className={`max-w-full grow rounded-xl p-2.5 ${TONES[tone].tint}`}
          >
            <View className="flex-row items-center gap-1.5">
              <Text variant="title" tone={tone}>
                {report[count]}
              </Text>
              {finished && report[count] > 0 && (
                <Icon name="check" color={colors.done} />
              )}
            </View>
            <Text variant="captionStrong" tone={tone}>
              {terms.categories[category].name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function Summary({ check, report }: ReportProps): ReactElement {
  const { checks: text, terms, reportPdf } = useWords();
  const navigation = useNavigation();
  const { revisedAt, note, summary, reviewer } = useRemarks(check);
  const params = { checkId: check.id };
  return (
    <Group title={text.summary}>
      <View className="gap-3 p-4">
        <CorrectionNote revisedAt={revisedAt} note={note} />
        <Tiles check={check} report={report} />
        <OpenCounts check={check} />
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
        {/* It may arrive after the rest, so it stands where it moves no button. */}
        {summary && (
          <LongNote
            icon="message-square"
            title={reviewer ? `${terms.summary} · ${reviewer}` : terms.summary}
            message={summary}
          />
        )}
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
