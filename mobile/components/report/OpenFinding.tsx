import type { Finding } from "@bidcheck/contract";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { LIFT } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { AbsentFinding } from "@/components/correction/AbsentFinding";
import { SourcePane } from "@/components/document-page/SourcePane";
import { FixedSwitch } from "@/components/finding/FindingFooter";
import { FindingView } from "@/components/finding/FindingView";
import { SendButtons } from "@/components/finding/SendButtons";
import { useCachedReport } from "@/hooks/queries/useReport";
import { useShortcuts } from "@/hooks/useShortcuts";
import { useTick } from "@/hooks/useTick";
import { type UnreadChange, useUnreadChange } from "@/hooks/useUnreadChange";
import { useWords } from "@/hooks/useWords";
import { matching } from "@/services/reports/matching";
import { viewOf } from "@/services/reports/view";
import { hasSource, inReadingOrder, viewerKey } from "@/utils/citations";

export const PANE = "overflow-hidden rounded-2xl bg-paper";

interface Props {
  checkId: string;
  finding: Finding;
}

/** Draws nothing, so that a tick does not redraw the pane. */
function TickOnSpace({
  checkId,
  finding,
  change,
}: Props & { change: UnreadChange }): null {
  const tick = useTick(checkId, finding);
  const words = useWords();
  const toggle = (): void => {
    // Whoever has searched for another finding does not mean this one.
    const matches = matching(words, [finding], viewOf(checkId).search);
    if (matches.length > 0) tick.set(!tick.fixed);
  };
  useShortcuts({ " ": change.unread ? change.read : toggle });
  return null;
}

/** The finding, and beside it two of its places at once: its own, and the reference that was chosen. */
function FindingPanes({ checkId, finding }: Props): ReactElement {
  const words = useWords();
  const text = words.report;
  const change = useUnreadChange(finding);
  const [chosen, choose] = useState<string>();
  const sources = inReadingOrder(finding).filter(hasSource);
  const steady = sources.find(({ kind }) => kind === "own") ?? sources[0];
  const others = sources.filter((one) => one !== steady);
  const other = others.find((one) => viewerKey(one) === chosen) ?? others[0];
  const shown = sources.filter((one) => one === steady || one === other);

  return (
    <>
      <View
        role="region"
        aria-label={words.finding.title}
        className="min-w-[280px] max-w-[560px] flex-[3.2] gap-2"
      >
        <FindingView
          key={change.seen}
          checkId={checkId}
          finding={finding}
          className="p-1"
          action={<SendButtons checkId={checkId} findings={[finding]} />}
          opener={(cited) =>
            shown.some(({ citation }) => citation === cited.citation)
              ? undefined
              : () => choose(viewerKey(cited))
          }
        />
        <View className="px-1">
          <FixedSwitch checkId={checkId} finding={finding} change={change} />
        </View>
        <TickOnSpace checkId={checkId} finding={finding} change={change} />
      </View>
      <View
        role="region"
        aria-label={text.sourcePane}
        className="flex-[5] gap-3"
      >
        {shown.map((cited) => (
          <View
            key={viewerKey(cited)}
            className={`${PANE} flex-1`}
            style={LIFT}
          >
            <SourcePane
              checkId={checkId}
              cited={cited}
              halved={shown.length > 1}
            />
          </View>
        ))}
        {!steady && (
          <View className={`${PANE} flex-1`} style={LIFT}>
            <EmptyState
              icon="file-text"
              title={text.noPage}
              message={text.noPageHint}
            />
          </View>
        )}
      </View>
    </>
  );
}

/** The panes beside the list. Like a finding's own screen, they follow a correction at once. */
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
      <View className="flex-[8.2]">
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
  return <FindingPanes checkId={checkId} finding={finding} />;
});
