import { type Citation, isMarkedByReviewer } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Platform, type Role, View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon, IconTile } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Hint, Text } from "@/components/common/Text";
import { EarlierWording, Wording } from "@/components/correction/Wording";
import { CATEGORY_LOOKS } from "@/components/report/categoryLooks";
import { colors, TONES } from "@/constants/theme";
import { useRemoval } from "@/hooks/queries/useDocumentPart";
import { useLargeText } from "@/hooks/useLargeText";
import { useWords } from "@/hooks/useWords";
import { fileNameOf, placeOf, sourceOf } from "@/services/reports/place";
import { type Cited, hasSource } from "@/utils/citations";
import { QuotePreview } from "./QuotePreview";
import { Verdicts } from "./Verdicts";

// iOS has no such role.
const BLOCK_QUOTE = Platform.select({ web: "blockquote" as Role });

interface Props {
  checkId: string;
  cited: Cited;
  /** What it was before the finding's last change. */
  earlier?: Citation;
  /** Shows its page or excerpt. */
  onOpen?: () => void;
}

function FileLine({
  cited: { citation, kind },
  onOpen,
}: Pick<Props, "cited" | "onOpen">): ReactElement {
  const words = useWords();
  const large = useLargeText();
  const icon = kind === "requirement" ? "book-open" : "file-text";
  const line = (
    <View className="flex-row items-center gap-3">
      {!large && <IconTile name={citation.fileRemoved ? "slash" : icon} />}
      <View className="flex-1">
        <Text variant="smallStrong" selectable={!onOpen}>
          {fileNameOf(words, citation)}
        </Text>
        <Hint>
          {citation.fileRemoved
            ? words.finding.takenOutHint
            : placeOf(words, citation)}
        </Hint>
      </View>
      {onOpen && <Icon name="chevron-right" color={colors.muted} />}
    </View>
  );
  if (!onOpen) return line;
  return (
    <Tappable
      role="button"
      accessibilityHint={words.finding.seeDocument}
      onPress={onOpen}
      className="-m-2 rounded-xl p-2 active:opacity-60"
    >
      {line}
    </Tappable>
  );
}

/** Any citation: its file, its place and its quote as it was written. */
export function CitationCard({
  checkId,
  cited,
  earlier = cited.citation,
  onOpen,
}: Props): ReactElement {
  const words = useWords();
  const { finding, citation, kind } = cited;
  const { quote, evidence } = citation;
  const removal = useRemoval(checkId, evidence?.documentId ?? "");
  // The only citation of a finding has an `EvidenceCard` for the rest.
  const amongOthers = finding.references.length > 0;
  const open = amongOthers && !removal && hasSource(cited) ? onOpen : undefined;
  const marked = isMarkedByReviewer(citation);
  const moved =
    earlier.documentName !== citation.documentName ||
    earlier.page !== citation.page;
  const reworded = earlier.quote !== null && earlier.quote !== quote;
  const tone =
    kind === "requirement" ? "neutral" : CATEGORY_LOOKS[finding.category].tone;

  return (
    <Card className="gap-3.5">
      <FileLine cited={cited} onOpen={open} />
      {quote !== null && (
        <View
          role={BLOCK_QUOTE}
          className="border-l-[3px] py-0.5 pl-3.5"
          style={{ borderLeftColor: TONES[tone].color }}
        >
          <Text selectable>
            <Wording before={earlier.quote ?? ""} after={quote} show="after" />
          </Text>
        </View>
      )}
      {quote === null && !marked && !citation.fileRemoved && (
        <Hint>{words.finding.noQuote}</Hint>
      )}
      {open && marked && evidence && (
        <QuotePreview
          checkId={checkId}
          citation={citation}
          evidence={evidence}
          onOpen={open}
        />
      )}
      {amongOthers && <Verdicts citation={citation} removal={removal} />}
      {(moved || reworded) && (
        <EarlierWording
          title={words.correction.before}
          source={moved ? sourceOf(words, earlier) : undefined}
          before={reworded ? earlier.quote : null}
          after={quote}
        />
      )}
    </Card>
  );
}
