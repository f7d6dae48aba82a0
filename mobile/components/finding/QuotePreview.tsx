import { type Citation, type Evidence, openingPage } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";
import { hasCode } from "@/api/errors";
import { Spinner } from "@/components/common/Spinner";
import { Tappable } from "@/components/common/Tappable";
import { Hint } from "@/components/common/Text";
import { PageSheet } from "@/components/document-page/PageSheet";
import { RestOfQuote } from "@/components/document-page/RestOfQuote";
import {
  useDocumentPart,
  useSharperImage,
} from "@/hooks/queries/useDocumentPart";
import { useWords } from "@/hooks/useWords";
import { pageQuery } from "@/services/pages";
import { pictureLabel, whyNotDrawn } from "@/services/reports/place";
import { placesOn, ratioOf } from "@/utils/highlight";
import { pageSize, readableZoom, restOf, viewOn } from "@/utils/viewport";

// Fixed, so that nothing jumps when the page arrives.
const HEIGHT = 128;

interface Props {
  checkId: string;
  citation: Citation;
  evidence: Evidence;
  onOpen: () => void;
}

export function QuotePreview({
  checkId,
  citation,
  evidence: { documentId, turns = 0 },
  onOpen,
}: Props): ReactElement {
  const words = useWords();
  const text = words.finding;
  const [width, setWidth] = useState(useWindowDimensions().width);
  const page = openingPage(citation);
  const places = placesOn(citation, page, turns);
  const [boxes = []] = places;
  const query = pageQuery({ checkId, documentId, page });
  const { data: image, error } = useDocumentPart(checkId, documentId, query);
  const layout = {
    frame: { width, height: HEIGHT },
    ratio: image ? ratioOf(image, turns) : 1,
  };
  const view = viewOn(boxes, readableZoom(boxes, layout), layout);
  const size = pageSize(layout, view.zoom);
  const rest = image && restOf(boxes, view, layout);
  const sharper = useSharperImage({ checkId, documentId, page }, image, size);
  if (error) {
    return (
      <Hint>
        {hasCode(error, "unreachable")
          ? text.previewOffline
          : (whyNotDrawn(words, error) ?? text.previewFailed)}
      </Hint>
    );
  }
  return (
    <>
      {/* For a finger only: the button below does the same for keyboards and screen readers. */}
      <Tappable
        accessible={false}
        tabIndex={-1}
        onPress={onOpen}
        onLayout={({ nativeEvent }) =>
          setWidth(nativeEvent.layout.width || width)
        }
        className="justify-center overflow-hidden rounded-xl border border-hairline bg-canvas active:opacity-70"
        style={{ height: HEIGHT }}
      >
        {image ? (
          <PageSheet
            image={image}
            sharper={sharper}
            size={size}
            turns={turns}
            places={places}
            label={pictureLabel(words, citation, page)}
            style={{
              position: "absolute",
              left: -view.x * size.width,
              top: -view.y * size.height,
            }}
          />
        ) : (
          <Spinner label={words.common.loading} />
        )}
        {rest && <RestOfQuote lies={rest} />}
      </Tappable>
      {places.length > 1 && (
        <Hint>{text.placeCount({ count: places.length })}</Hint>
      )}
    </>
  );
}
