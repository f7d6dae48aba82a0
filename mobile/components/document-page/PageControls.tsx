import { isMarkedByReviewer } from "@bidcheck/contract";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { Notice } from "@/components/common/Notice";
import { Sheet } from "@/components/common/Sheet";
import { Stepper } from "@/components/finding/Stepper";
import type { PageView } from "@/hooks/usePageView";
import { useWords } from "@/hooks/useWords";
import { maxZoom } from "@/utils/viewport";
import { PageForm } from "./PageForm";

const ZOOM_STEP = 1.5;
/** iOS reports a zoom back with a rounding error. */
const NEARLY = 1.01;

interface Props {
  view: PageView;
}

/** Turning the page round, and the way back to the quote. */
export function PageActions({
  view,
  variant,
  children,
}: Props & { variant: "tile" | "bare"; children?: ReactNode }): ReactElement {
  const text = useWords().finding;
  return (
    <View className={`flex-row ${variant === "tile" ? "gap-2" : ""}`}>
      <IconButton
        icon="rotate-cw"
        repeats
        variant={variant}
        label={text.turnPage}
        disabled={!view.shown}
        onPress={view.turn}
      />
      {view.hasQuote && (
        <IconButton
          icon="crosshair"
          variant={variant}
          label={
            isMarkedByReviewer(view.citation)
              ? text.backToMark
              : text.backToQuote
          }
          onPress={() => view.toQuote()}
        />
      )}
      {children}
    </View>
  );
}

/** Says that the highlight is the reviewer's, or leads from place to place where a quote has several on this page. */
export function QuotePlaces({ view }: Props): ReactElement | null {
  const { finding: text, terms } = useWords();
  const { place, places } = view;
  if (places.length > 0 && isMarkedByReviewer(view.citation))
    return <Notice icon="edit-3" title={terms.markedByReviewer} />;
  if (places.length < 2) return null;
  return (
    <Notice
      icon="layers"
      tone="waiting"
      title={text.placeOf({ place: place + 1, total: places.length })}
      action={{
        label: text.nextPlace,
        repeats: true,
        onPress: () => view.toQuote((place + 1) % places.length),
      }}
    />
  );
}

export function ZoomButtons({ view }: Props): ReactElement {
  const text = useWords().finding;
  const { shown, zoom } = view;
  return (
    <>
      <IconButton
        icon="zoom-out"
        repeats
        variant="bare"
        label={text.zoomOut}
        disabled={!shown || zoom < NEARLY}
        onPress={() => view.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="zoom-in"
        repeats
        variant="bare"
        label={text.zoomIn}
        disabled={!shown || zoom * NEARLY > maxZoom(shown.layout)}
        onPress={() => view.zoomBy(ZOOM_STEP)}
      />
    </>
  );
}

export function PageControls({ view }: Props): ReactElement {
  const text = useWords().finding;
  const { page } = view;
  const { pageCount } = view.evidence;
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <View className="flex-row items-center gap-1">
      <Stepper
        place={page}
        total={pageCount}
        labels={{
          previous: text.previousPage,
          current: text.pageOf({ page, total: pageCount }),
          next: text.nextPage,
        }}
        onMove={view.goTo}
        jump={
          pageCount > 1
            ? { hint: text.goToPage, onPress: () => setAsking(true) }
            : undefined
        }
      />
      <ZoomButtons view={view} />
      <Sheet visible={asking} title={text.goToPage} onClose={close}>
        <PageForm
          pageCount={pageCount}
          onGo={(to) => {
            view.goTo(to);
            close();
          }}
        />
      </Sheet>
    </View>
  );
}
