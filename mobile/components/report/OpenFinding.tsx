import { type Finding, hasExcerpt } from "@bidcheck/contract";
import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Divider, LIFT } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Scroll } from "@/components/common/Screen";
import { Text } from "@/components/common/Text";
import { AbsentFinding } from "@/components/correction/AbsentFinding";
import { citationOf } from "@/components/document-page/DocumentPages";
import { PagePane } from "@/components/document-page/PagePane";
import { ExcerptView } from "@/components/excerpt/ExcerptView";
import { EvidenceCard } from "@/components/finding/EvidenceCard";
import { FixedSwitch } from "@/components/finding/FindingFooter";
import { FindingText } from "@/components/finding/FindingText";
import { SendButtons } from "@/components/finding/SendButtons";
import { useCachedReport } from "@/hooks/queries/useReport";
import { useShortcuts } from "@/hooks/useShortcuts";
import { useTick } from "@/hooks/useTick";
import { useWords } from "@/hooks/useWords";

export const PANE = "overflow-hidden rounded-2xl bg-paper";

interface Props {
  checkId: string;
  finding: Finding;
}

/** Draws nothing, so that a tick does not redraw the pane. */
function TickOnSpace({ checkId, finding }: Props): null {
  const tick = useTick(checkId, finding);
  useShortcuts({ " ": () => tick.set(!tick.fixed) }, useIsFocused());
  return null;
}

function FindingPane({ checkId, finding }: Props): ReactElement {
  const words = useWords();

  return (
    <View
      role="region"
      aria-label={words.finding.title}
      className="max-w-[560px] flex-[3.2] gap-2"
    >
      <Scroll key={finding.number}>
        <View className="gap-4 p-1">
          <FindingText
            finding={finding}
            action={<SendButtons checkId={checkId} findings={[finding]} />}
          />
          <EvidenceCard checkId={checkId} finding={finding} />
        </View>
      </Scroll>
      <View className="px-1">
        <FixedSwitch checkId={checkId} finding={finding} />
      </View>
      <TickOnSpace checkId={checkId} finding={finding} />
    </View>
  );
}

function Source({ checkId, finding }: Props): ReactElement {
  const words = useWords();
  const { evidence } = finding;
  if (evidence?.pageCount) {
    return <PagePane checkId={checkId} finding={finding} evidence={evidence} />;
  }
  if (hasExcerpt(evidence)) {
    return (
      <>
        <Text variant="smallStrong" numberOfLines={1} className="p-4">
          {finding.documentName}
        </Text>
        <Divider />
        <Scroll>
          <View className="p-4">
            <ExcerptView checkId={checkId} finding={finding} />
          </View>
        </Scroll>
      </>
    );
  }
  return (
    <EmptyState
      icon="file-text"
      title={words.report.noPage}
      message={words.report.noPageHint}
    />
  );
}

/** The two panes beside the list. Like a finding's own screen, they follow a correction at once. */
export const OpenFinding = memo(function OpenFinding({
  checkId,
  named,
}: {
  checkId: string;
  named: string | undefined;
}): ReactElement {
  const text = useWords().report;
  const { data: report } = useCachedReport(checkId);
  const finding = report?.findings.find((one) => String(one.number) === named);
  if (!finding) {
    return (
      <View className="flex-[8]">
        {report && named ? (
          <AbsentFinding report={report} finding={named} />
        ) : (
          <EmptyState
            icon="list"
            title={text.choose}
            message={text.chooseHint}
          />
        )}
      </View>
    );
  }
  return (
    <>
      <FindingPane checkId={checkId} finding={finding} />
      <View
        role="region"
        aria-label={text.sourcePane}
        className={`${PANE} flex-[4.8]`}
        style={LIFT}
      >
        <Source key={citationOf(finding)} checkId={checkId} finding={finding} />
      </View>
    </>
  );
});
