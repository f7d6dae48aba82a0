import type { Words } from "@bidcheck/catalogue";
import {
  type Citation,
  hasExcerpt,
  isMarkedByReviewer,
  isQuoteUnchecked,
  openingPage,
  type RemovalReason,
} from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/common/Banner";
import { Icon, type IconName } from "@/components/common/Icon";
import { Caption } from "@/components/common/Text";
import { colors } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";

interface Fact {
  title: string;
  hint?: string;
}

/** Grey and without a tick: that a quote was found does not make it fine. */
function QuietFact({
  icon,
  title,
  hint,
}: Fact & { icon: IconName }): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} size={12} color={colors.muted} />
      </View>
      <View className="flex-1">
        <Caption>{title}</Caption>
        {hint && <Caption>{hint}</Caption>}
      </View>
    </View>
  );
}

function whereFound(words: Words, citation: Citation): Fact {
  const { excerpt, finding: text } = words;
  const { evidence } = citation;
  if (evidence?.cell)
    return { title: excerpt.foundInCell({ cell: evidence.cell }) };
  if (hasExcerpt(evidence)) {
    return {
      title: excerpt.found,
      hint: citation.page === null ? undefined : excerpt.pageUnchecked,
    };
  }
  const page = openingPage(citation);
  const runsOn = evidence?.nextPageBoxes.length;
  return {
    title: text.found({ page }),
    hint: runsOn ? text.foundAcross({ page: page + 1 }) : undefined,
  };
}

interface Props {
  citation: Citation;
  removal?: RemovalReason;
}

/** What is known of a citation: whether its quote was found, and whether its file is still there. */
export function Verdicts({ citation, removal }: Props): ReactElement {
  const words = useWords();
  const { terms, finding: text } = words;
  return (
    <>
      {citation.evidence?.verified && (
        <QuietFact icon="search" {...whereFound(words, citation)} />
      )}
      {isQuoteUnchecked(citation) && (
        <Banner
          icon="alert-triangle"
          tone="waiting"
          title={terms.quoteNotChecked}
          message={text.notVerifiedHint}
        />
      )}
      {isMarkedByReviewer(citation) && (
        <QuietFact icon="edit-3" title={terms.markedByReviewer} />
      )}
      {removal && (
        <Banner
          icon="trash-2"
          title={words.errors.removed[removal]}
          message={text.removedHint}
        />
      )}
    </>
  );
}
