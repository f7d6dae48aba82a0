import type { Excerpt, ExcerptRow, Finding } from "@bidcheck/contract";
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
import { ExcerptTable } from "./ExcerptTable";
import { isMarked, MarkedText } from "./MarkedText";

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
  finding: Finding;
}

/** The quote among its neighbours, for a finding that `hasExcerpt`. It is as tall as its content. */
export function ExcerptView({ checkId, finding }: Props): ReactElement {
  const words = useWords();
  const text = words.excerpt;
  const reportId = useCachedReport(checkId).data?.id;
  const part = useDocumentPart(checkId, finding.evidence?.documentId ?? "", {
    ...excerptQuery(checkId, reportId ?? "", finding),
    enabled: reportId !== undefined,
  });
  const { data: excerpt, error, retry } = part;
  if (excerpt) {
    const key = `${finding.id} ${finding.revision}`;
    return excerpt.place === "sheet" ? (
      <ExcerptTable key={key} rows={excerpt.rows} columns={excerpt.columns} />
    ) : (
      <DocumentText key={key} {...excerpt} />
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
