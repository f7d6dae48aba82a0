import type { Box } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { type DimensionValue, Image, View, type ViewStyle } from "react-native";

/** A marker pen: it colours the paper and leaves the letters black. */
const MARKER: ViewStyle = {
  backgroundColor: "rgba(255, 200, 0, 0.4)",
  mixBlendMode: "multiply",
  borderRadius: 2,
};

const percent = (fraction: number): DimensionValue => `${fraction * 100}%`;

/** Places a box, given in fractions, inside its parent. */
export function placed({ x, y, width, height }: Box): ViewStyle {
  return {
    position: "absolute",
    left: percent(x),
    top: percent(y),
    width: percent(width),
    height: percent(height),
  };
}

interface Props {
  uri: string;
  boxes: readonly Box[];
  style: ViewStyle;
  label: string;
}

/** A page with the quote marked on it. */
export function PageSheet({ uri, boxes, style, label }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <Image source={{ uri }} resizeMode="stretch" style={{ flex: 1 }} />
      {boxes.map((box) => (
        <View
          key={`${box.x},${box.y}`}
          testID="highlight"
          style={[placed(box), MARKER]}
        />
      ))}
    </View>
  );
}
