import type { Box } from "@bidcheck/contract";
import type { ReactElement } from "react";
import {
  type DimensionValue,
  Image,
  PixelRatio,
  View,
  type ViewStyle,
} from "react-native";
import { MARKER_INK } from "@/constants/theme";
import type { PageImage } from "@/services/pages";
import type { Size } from "@/utils/viewport";

/** A marker pen: it colours the paper and leaves the letters black. */
const MARKER: ViewStyle = {
  position: "absolute",
  mixBlendMode: "multiply",
  borderRadius: 2,
};

const percent = (fraction: number): DimensionValue => `${fraction * 100}%`;

interface PictureProps {
  image: PageImage;
  size: Size;
  turns: number;
}

/** Laid out with all its pixels and then scaled, because iOS decodes a picture at the size of its view. */
function Picture({ image, size, turns }: PictureProps): ReactElement {
  const width = image.width / PixelRatio.get();
  const height = image.height / PixelRatio.get();
  return (
    <Image
      source={{ uri: image.uri }}
      resizeMode="stretch"
      style={{
        position: "absolute",
        width,
        height,
        left: (size.width - width) / 2,
        top: (size.height - height) / 2,
        transform: [
          { rotate: `${turns * 90}deg` },
          { scale: size.width / (turns % 2 ? height : width) },
        ],
      }}
    />
  );
}

interface Props {
  image: PageImage;
  /** Covers `image` once it has loaded. */
  sharper?: PageImage;
  size: Size;
  turns?: number;
  places: readonly Box[][];
  /** Which of them is marked most strongly. */
  place?: number;
  label: string;
  style?: ViewStyle;
}

/** A page with the quote marked on it. */
export function PageSheet({
  image,
  sharper,
  size,
  turns = 0,
  places,
  place = 0,
  label,
  style,
}: Props): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[size, { overflow: "hidden" }, style]}
    >
      <Picture image={image} size={size} turns={turns} />
      {sharper && <Picture image={sharper} size={size} turns={turns} />}
      {places.flatMap((boxes, index) =>
        boxes.map(({ x, y, width, height }) => (
          <View
            key={`${x},${y},${width}`}
            testID={index === place ? "highlight" : "other-highlight"}
            style={{
              ...MARKER,
              backgroundColor:
                index === place ? MARKER_INK.read : MARKER_INK.other,
              left: percent(x),
              top: percent(y),
              width: percent(width),
              height: percent(height),
            }}
          />
        )),
      )}
    </View>
  );
}
