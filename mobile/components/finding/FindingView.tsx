import type { Finding } from "@bidcheck/contract";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { Icon } from "@/components/common/Icon";
import { Scroll } from "@/components/common/Screen";
import { Hint, Text } from "@/components/common/Text";
import { ChangeBanner } from "@/components/correction/ChangeMark";
import { EarlierWording, Wording } from "@/components/correction/Wording";
import { CATEGORY_LOOKS } from "@/components/report/categoryLooks";
import { colors, TONES } from "@/constants/theme";
import { useProvider } from "@/hooks/useProvider";
import { useWords } from "@/hooks/useWords";
import { cachedCheck } from "@/services/checks/queries";
import { sourceOf } from "@/services/reports/place";
import {
  type Cited,
  citesNothingItself,
  earlierCitations,
  inReadingOrder,
  ownOf,
} from "@/utils/citations";
import { CitationCard } from "./CitationCard";
import { EvidenceCard } from "./EvidenceCard";

function Recommendation({ finding }: { finding: Finding }): ReactElement {
  const { terms, correction } = useWords();
  const after = finding.recommendation;
  const before = finding.previous?.recommendation ?? after;
  return (
    <View className={`gap-2 rounded-2xl p-4 ${TONES.progress.tint}`}>
      <View className="flex-row items-center gap-1.5">
        <Icon name="arrow-right-circle" size={16} color={colors.progress} />
        <Text
          variant="smallStrong"
          tone="progress"
          level={3}
          className="shrink"
        >
          {terms.recommendation}
        </Text>
      </View>
      <Text selectable>
        <Wording before={before} after={after} show="after" />
      </Text>
      {before !== after && (
        <EarlierWording
          title={correction.before}
          before={before}
          after={after}
        />
      )}
    </View>
  );
}

interface Props {
  checkId: string;
  finding: Finding;
  /** The padding. */
  className: string;
  /** Beside the category. */
  action?: ReactNode;
  /** What shows a citation's page or excerpt. Nothing, for one that always stands beside the finding. */
  opener: (cited: Cited) => (() => void) | undefined;
  onRefresh?: () => Promise<unknown>;
}

/** What is wrong, where it stands, and what to do. Each finding opens at its top. */
export function FindingView({
  checkId,
  finding,
  className,
  action,
  opener,
  onRefresh,
}: Props): ReactElement {
  const words = useWords();
  const { terms, finding: text } = words;
  const support = useProvider()?.support;
  const { number, category, references } = finding;
  const { before, dropped } = earlierCitations(finding);
  const own = ownOf(finding);
  const ask = (): void =>
    support?.writeAbout(
      text.askSubject({
        orderRef: cachedCheck(checkId)?.orderRef ?? checkId,
        number,
      }),
    );

  return (
    <Scroll key={number} onRefresh={onRefresh}>
      <View className={`gap-4 ${className}`}>
        <View className="gap-2 px-1">
          <View className="flex-row items-center justify-between gap-2">
            <View className="shrink">
              <Chip
                label={terms.categories[category].nameOfOne}
                {...CATEGORY_LOOKS[category]}
              />
            </View>
            {action}
          </View>
          <Text variant="heading" level={2} selectable>
            {words.report.numbered(finding)}
          </Text>
          {citesNothingItself(finding) && (
            <Hint selectable>{finding.documentName}</Hint>
          )}
        </View>
        <ChangeBanner finding={finding} />

        {inReadingOrder(finding).map((cited, at, all) => (
          <View key={cited.reference ?? "own"} className="gap-2">
            {references.length > 0 && cited.kind !== all[at - 1]?.kind && (
              <Text variant="overline" tone="muted" level={3} className="px-1">
                {terms.citations[cited.kind]}
              </Text>
            )}
            <CitationCard
              checkId={checkId}
              cited={cited}
              earlier={
                // All the words of an added reference are new.
                finding.previous
                  ? (before.get(cited.citation) ?? {
                      ...cited.citation,
                      quote: null,
                    })
                  : undefined
              }
              onOpen={opener(cited)}
            />
          </View>
        ))}
        <Recommendation finding={finding} />
        {references.length === 0 && (
          <EvidenceCard checkId={checkId} cited={own} onOpen={opener(own)} />
        )}

        {[...dropped.entries()].map(([at, reference]) => (
          <EarlierWording
            key={at}
            title={words.correction.noLongerCited}
            source={sourceOf(words, reference)}
            before={reference.quote}
          />
        ))}
        {support && (
          <Button variant="quiet" icon="mail" label={text.ask} onPress={ask} />
        )}
      </View>
    </Scroll>
  );
}
