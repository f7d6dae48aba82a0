import type { Words } from "@bidcheck/catalogue";
import {
  type Evidence,
  type Finding,
  hasExcerpt,
  isQuoteUnchecked,
} from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Icon, type IconName } from "@/components/common/Icon";
import { Hint, Text } from "@/components/common/Text";
import { ExcerptView } from "@/components/excerpt/ExcerptView";
import { TONES, type Tone } from "@/constants/theme";
import { useRemoval } from "@/hooks/queries/useDocumentPart";
import { useWords } from "@/hooks/useWords";
import { openingPage } from "@/utils/highlight";
import { QuotePreview } from "./QuotePreview";

interface VerdictProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
}

function Verdict({
  icon,
  tone = "neutral",
  title,
  hint,
}: VerdictProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color={TONES[tone].color} />
      </View>
      <View className="flex-1">
        <Text variant="smallStrong" tone={tone}>
          {title}
        </Text>
        {hint && <Hint>{hint}</Hint>}
      </View>
    </View>
  );
}

function whereFound(
  words: Words,
  finding: Finding,
  evidence: Evidence,
): Pick<VerdictProps, "title" | "hint"> {
  const { excerpt, finding: text } = words;
  if (evidence.cell)
    return { title: excerpt.foundInCell({ cell: evidence.cell }) };
  if (hasExcerpt(evidence)) {
    return {
      title: excerpt.found,
      hint: finding.page === null ? undefined : excerpt.pageUnchecked,
    };
  }
  const page = openingPage(finding);
  const runsOn = evidence.nextPageBoxes.length > 0;
  return {
    title: text.found({ page }),
    hint: runsOn ? text.foundAcross({ page: page + 1 }) : undefined,
  };
}

interface Props {
  checkId: string;
  finding: Finding;
  /** Left out where the page stands beside the finding. */
  onOpen?: () => void;
}

/** Whether the quote was found in the file, and the way to its page. */
export function EvidenceCard({
  checkId,
  finding,
  onOpen,
}: Props): ReactElement | null {
  const words = useWords();
  const text = words.finding;
  const { evidence } = finding;
  const removal = useRemoval(checkId, evidence?.documentId ?? "");
  if (!evidence) return null;

  const { verified, pageCount } = evidence;
  const page = openingPage(finding);
  const unchecked = isQuoteUnchecked(finding);
  if (!removal && !unchecked && !verified && pageCount === 0) return null;

  return (
    <Card className="gap-3">
      {verified && (
        <Verdict
          icon="check-circle"
          tone="done"
          {...whereFound(words, finding, evidence)}
        />
      )}
      {unchecked && (
        <Verdict
          icon="info"
          title={words.terms.quoteNotChecked}
          hint={text.notVerifiedHint}
        />
      )}
      {removal && (
        <Verdict
          icon="trash-2"
          title={words.errors.removed[removal]}
          hint={text.removedHint}
        />
      )}
      {onOpen && !removal && hasExcerpt(evidence) && (
        <ExcerptView checkId={checkId} finding={finding} />
      )}
      {onOpen && !removal && verified && pageCount > 0 && (
        <QuotePreview
          checkId={checkId}
          evidence={evidence}
          page={page}
          onOpen={onOpen}
        />
      )}
      {onOpen && !removal && pageCount > 0 && (
        <Button
          variant="secondary"
          icon="maximize-2"
          label={finding.page === null ? text.seeDocument : text.seeOnPage}
          onPress={onOpen}
        />
      )}
    </Card>
  );
}
