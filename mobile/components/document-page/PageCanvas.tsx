import type { ReactElement } from "react";
import { View } from "react-native";
import { hasCode } from "@/api/errors";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { Scroll } from "@/components/common/Screen";
import { useSharperImage } from "@/hooks/queries/useDocumentPart";
import type { PageView } from "@/hooks/usePageView";
import { useWords } from "@/hooks/useWords";
import { pictureLabel, whyNotDrawn } from "@/services/reports/place";
import { pageSize } from "@/utils/viewport";
import { PageSheet } from "./PageSheet";
import { PageSkeleton } from "./PageSkeleton";
import { RestOfQuote } from "./RestOfQuote";
import { ZoomSurface } from "./ZoomSurface";

function NoPage({ view }: { view: PageView }): ReactElement {
  const words = useWords();
  const { error, retry } = view;
  if (!error)
    return (
      <View className="p-4">
        <PageSkeleton />
      </View>
    );
  return (
    <Scroll>
      {hasCode(error, "not_found") ? (
        <EmptyState
          icon="slash"
          title={words.finding.pageUndrawable}
          message={whyNotDrawn(words, error)}
        />
      ) : (
        <ErrorState error={error} onRetry={retry} />
      )}
    </Scroll>
  );
}

/** The page, filling whatever room it is given. */
export function PageCanvas({ view }: { view: PageView }): ReactElement {
  const words = useWords();
  const { shown, page, turns, places } = view;
  const sharper = useSharperImage(
    { checkId: view.checkId, documentId: view.evidence.documentId, page },
    shown?.image,
    shown && pageSize(shown.layout, view.zoom),
  );
  return (
    <View
      testID="page-frame"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => view.onFrame(nativeEvent.layout)}
    >
      {shown ? (
        <ZoomSurface
          key={`${page} ${turns} ${shown.layout.frame.width}`}
          layout={shown.layout}
          target={shown.target}
          onMove={view.onMove}
          onZoom={view.zoomBy}
        >
          {(size) => (
            <PageSheet
              image={shown.image}
              sharper={sharper}
              size={size}
              turns={turns}
              places={places}
              place={view.place}
              label={pictureLabel(words, view.citation, page)}
            />
          )}
        </ZoomSurface>
      ) : (
        <NoPage view={view} />
      )}
      {view.rest && <RestOfQuote lies={view.rest} />}
    </View>
  );
}
