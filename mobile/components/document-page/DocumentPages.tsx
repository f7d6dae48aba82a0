import type { Evidence, Finding } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, type LayoutRectangle, View } from "react-native";
import { hasCode } from "@/api/errors";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { IconButton } from "@/components/common/IconButton";
import { Screen, Scroll } from "@/components/common/Screen";
import { Stepper } from "@/components/finding/Stepper";
import { strings } from "@/constants/strings";
import { colors } from "@/constants/theme";
import { usePageImage } from "@/hooks/queries/usePageImage";
import {
  boxesOn,
  clamp,
  openingPage,
  READABLE_WIDTH,
  surround,
} from "@/utils/highlight";
import { PageViewer } from "./PageViewer";

const ZOOM_STEP = 1.5;
const MAX_ZOOM = 5;

interface Props {
  checkId: string;
  finding: Finding;
  evidence: Evidence;
}

export function DocumentPages({
  checkId,
  finding,
  evidence: { documentId, pageCount },
}: Props): ReactElement {
  const text = strings.finding;
  const cited = openingPage(finding);
  const quote = surround(boxesOn(finding, cited));
  const [page, setPage] = useState(cited);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [chosenZoom, setZoom] = useState<number>();
  const [returns, setReturns] = useState(0);
  const { image, error, retry } = usePageImage(checkId, documentId, page);

  const boxes = boxesOn(finding, page);
  const fitsQuote = Math.min(
    1 / (quote?.width ?? 1),
    READABLE_WIDTH / (frame?.width ?? READABLE_WIDTH),
  );
  const zoom = clamp(chosenZoom ?? fitsQuote, 1, MAX_ZOOM);
  const removed = hasCode(error, "removed");

  const controls = (
    <View className="flex-row items-center gap-1">
      <Stepper
        place={page}
        total={pageCount}
        labels={{
          previous: text.previousPage,
          current: text.pageOf(page, pageCount),
          next: text.nextPage,
        }}
        onMove={setPage}
      />
      <IconButton
        icon="zoom-out"
        variant="bare"
        label={text.zoomOut}
        disabled={!image || zoom === 1}
        onPress={() => setZoom(zoom / ZOOM_STEP)}
      />
      <IconButton
        icon="zoom-in"
        variant="bare"
        label={text.zoomIn}
        disabled={!image || zoom === MAX_ZOOM}
        onPress={() => setZoom(zoom * ZOOM_STEP)}
      />
    </View>
  );
  const backToQuote = (
    <IconButton
      icon="crosshair"
      label={text.backToQuote}
      onPress={() => {
        setPage(cited);
        setZoom(undefined);
        setReturns(returns + 1);
      }}
    />
  );

  return (
    <Screen
      title={text.pageTitle}
      subtitle={finding.documentName}
      scroll={false}
      action={quote && !removed && backToQuote}
      footer={!removed && controls}
    >
      <View
        className="flex-1 justify-center"
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is covered in a browser measures nothing.
          if (layout.width > 0) setFrame(layout);
        }}
      >
        {image && frame ? (
          <PageViewer
            key={`${page}:${returns}`}
            image={image}
            boxes={boxes}
            label={text.pagePicture(page, boxes.length > 0)}
            frame={frame}
            zoom={zoom}
          />
        ) : error ? (
          <Scroll>
            {hasCode(error, "not_found") ? (
              <EmptyState
                icon="slash"
                tone="neutral"
                title={text.pageUndrawable}
              />
            ) : (
              <ErrorState error={error} onRetry={retry} />
            )}
          </Scroll>
        ) : (
          <ActivityIndicator
            color={colors.muted}
            aria-label={strings.common.loading}
          />
        )}
      </View>
    </Screen>
  );
}
