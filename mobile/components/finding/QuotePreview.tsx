import type { Evidence } from "@bidcheck/contract";
import type { ReactElement } from "react";
import {
  ActivityIndicator,
  Pressable,
  useWindowDimensions,
} from "react-native";
import { hasCode } from "@/api/errors";
import { Text } from "@/components/common/Text";
import { PageSheet, placed } from "@/components/document-page/PageSheet";
import { strings } from "@/constants/strings";
import { colors } from "@/constants/theme";
import { usePageImage } from "@/hooks/queries/usePageImage";
import { cropAround, surround } from "@/utils/highlight";

// Fixed, so that nothing jumps when the page arrives.
const FRAME_RATIO = 3;

interface Props {
  checkId: string;
  evidence: Evidence;
  page: number;
  onOpen: () => void;
}

export function QuotePreview({
  checkId,
  evidence: { documentId, boxes },
  page,
  onOpen,
}: Props): ReactElement {
  const text = strings.finding;
  const { image, error } = usePageImage(checkId, documentId, page);
  const frame = { width: useWindowDimensions().width, ratio: FRAME_RATIO };
  if (error) {
    return (
      <Text variant="small" tone="muted">
        {hasCode(error, "unreachable")
          ? text.previewOffline
          : text.previewFailed}
      </Text>
    );
  }
  const quote = surround(boxes);
  const crop = image && quote && cropAround(quote, image.ratio, frame);
  return (
    // For a finger only: the button below does the same for keyboards and screen readers.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onOpen}
      className="justify-center overflow-hidden rounded-xl border border-hairline bg-canvas active:opacity-70"
      style={{ aspectRatio: FRAME_RATIO }}
    >
      {image && crop ? (
        <PageSheet
          uri={image.uri}
          boxes={boxes}
          label={text.pagePicture(page, true)}
          style={placed({
            x: -crop.x / crop.width,
            y: -crop.y / crop.height,
            width: 1 / crop.width,
            height: 1 / crop.height,
          })}
        />
      ) : (
        <ActivityIndicator
          color={colors.muted}
          aria-label={strings.common.loading}
        />
      )}
    </Pressable>
  );
}
