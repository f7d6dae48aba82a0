import type { Excerpt, ExcerptRow } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { describeError, hasCode } from "@/api/errors";
import { Banner } from "@/components/common/Banner";
import { Bone, Skeleton } from "@/components/common/Skeleton";
import { Caption, Text } from "@/components/common/Text";
import { useDocumentPart } from "@/hooks/queries/useDocumentPart";
import { useCachedReport } from "@/hooks/queries/useReport";
import { useWords } from "@/hooks/useWords";
import { excerptQuery } from "@/services/excerpts";
import type { Cited } from "@/utils/citations";
import { ExcerptTable } from "./ExcerptTable";
import { isMarked, MarkedText } from "./MarkedText";
import { revealQuote } from "./revealQuote";

/** Each paragraph alone, and the rows of a table together. */
function grouped(rows: ExcerptRow[]): [ExcerptRow, ...ExcerptRow[]][] {
  const groups: [ExcerptRow, ...ExcerptRow[]][] = [];
  for (const row of rows) {
    const last = groups.at(-1);
    if (row.kind !== "paragraph" && last?.[0].kind === row.kind) last.push(row);
    else groups.push([row]);
  }
  return groups;
}

function DocumentText({ place, rows }: Excerpt): ReactElement {
  const text = useWords().excerpt;
  return (
    <View className="gap-2.5 rounded-xl bg-canvas p-3">
      <Text variant="overline" tone="muted">
        {text.places[place]}
      </Text>
      {[...grouped(rows).entries()].map(([at, group]) => {
        const [
          {
            kind,
            afterGap,
            cells: [spans = []],
          },
        ] = group;
        return (
          <View key={at} className="gap-2.5">
            {afterGap && (
              <Caption className="text-center">{text.leftOut}</Caption>
            )}
            {kind === "paragraph" ? (
              <MarkedText
                spans={spans}
                tone={isMarked(spans) ? "ink" : "muted"}
              />
            ) : (
              <ExcerptTable rows={group} />
            )}
          </View>
        );
      })}
    </View>
  );
}

interface Props {
  checkId: string;
  cited: Cited;
  /** In a pane of its own, which then scrolls to the quote. */
  reveal?: boolean;
}

/** The quote among its neighbours, for a citation that `hasExcerpt`. It is as tall as its content. */
export function ExcerptView({ checkId, cited, reveal }: Props): ReactElement {
  const words = useWords();
  const text = words.excerpt;
  const { finding, citation } = cited;
  const reportId = useCachedReport(checkId).data?.id;
  const part = useDocumentPart(checkId, citation.evidence?.documentId ?? "", {
    ...excerptQuery(checkId, reportId ?? "", cited),
    enabled: reportId !== undefined,
  });
  const { data: excerpt, error, retry } = part;
  if (excerpt) {
    return (
      <View
        key={`${finding.id} ${finding.revision}`}
        ref={reveal ? revealQuote : undefined}
      >
        {excerpt.place === "sheet" ? (
          <ExcerptTable rows={excerpt.rows} columns={excerpt.columns} />
        ) : (
          <DocumentText {...excerpt} />
        )}
      </View>
    );
  }
  if (!error) {
    return (
      <Skeleton times={4} gap={12}>
        <Bone className="h-5" />
      </Skeleton>
    );
  }
  if (hasCode(error, "removed"))
    return <Banner icon="trash-2" title={describeError(words, error)} />;
  return (
    <Banner
      title={hasCode(error, "unreachable") ? text.offline : text.failed}
      action={{ label: words.common.retry, onPress: retry }}
    />
  );
}
