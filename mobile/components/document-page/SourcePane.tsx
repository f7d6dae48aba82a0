import type { Evidence } from "@bidcheck/contract";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { hasCode } from "@/api/errors";
import { Divider, LIFT } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { Scroll } from "@/components/common/Screen";
import { Text } from "@/components/common/Text";
import { ExcerptView } from "@/components/excerpt/ExcerptView";
import { usePageView } from "@/hooks/usePageView";
import { useOpenSource } from "@/hooks/useSources";
import { useWords } from "@/hooks/useWords";
import { sourceOf } from "@/services/reports/place";
import type { Cited } from "@/utils/citations";
import { LINE } from "@/utils/viewport";
import { PageCanvas } from "./PageCanvas";
import {
  PageActions,
  PageControls,
  QuotePlaces,
  ZoomButtons,
} from "./PageControls";

interface Props {
  checkId: string;
  cited: Cited;
  /** It has half the height, so it leaves paging to the whole window. */
  halved: boolean;
}

function PaneHeader({
  cited: { finding, kind, citation },
  halved,
  children,
}: Props & { children?: ReactNode }): ReactElement {
  const words = useWords();
  return (
    <>
      <View className="min-h-[52px] flex-row items-center py-1 pr-2 pl-4">
        <View className="flex-1">
          {finding.references.length > 0 && (
            <Text variant="overline" tone="muted" numberOfLines={1}>
              {words.terms.citations[kind]}
            </Text>
          )}
          <Text variant="smallStrong" numberOfLines={1}>
            {halved ? sourceOf(words, citation) : citation.documentName}
          </Text>
        </View>
        {children}
      </View>
      <Divider />
    </>
  );
}

function PagePane({
  evidence,
  ...pane
}: Props & { evidence: Evidence }): ReactElement {
  const { checkId, cited, halved } = pane;
  const words = useWords();
  const open = useOpenSource(checkId);
  // The quote can be read beside the pane, so here it matters more to see all of it.
  const view = usePageView(checkId, cited.citation, evidence, LINE.faint);
  if (hasCode(view.error, "removed")) {
    return (
      <>
        <PaneHeader {...pane} />
        <PageCanvas view={view} />
      </>
    );
  }
  return (
    <>
      <PaneHeader {...pane}>
        <PageActions view={view} variant="bare" />
        <IconButton
          icon="maximize-2"
          variant="bare"
          label={words.finding.fillWindow}
          onPress={() => open(cited)}
        />
      </PaneHeader>
      <View className="flex-1 bg-hairline">
        <PageCanvas view={view} />
        {halved && view.shown && (
          <View
            className="absolute right-2 bottom-2 flex-row rounded-full border border-hairline bg-paper"
            style={LIFT}
          >
            <ZoomButtons view={view} />
          </View>
        )}
      </View>
      {!halved && <Divider />}
      <QuotePlaces view={view} />
      {!halved && (
        <View className="px-3 py-2">
          <PageControls view={view} />
        </View>
      )}
    </>
  );
}

/** A citation's page or excerpt, beside its finding. */
export function SourcePane(pane: Props): ReactElement {
  const { checkId, cited } = pane;
  const { evidence } = cited.citation;
  if (evidence?.pageCount) return <PagePane {...pane} evidence={evidence} />;
  return (
    <>
      <PaneHeader {...pane} />
      <Scroll>
        <View className="p-4">
          <ExcerptView checkId={checkId} cited={cited} reveal />
        </View>
      </Scroll>
    </>
  );
}
