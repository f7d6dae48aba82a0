import { CATEGORY_COLORS, type Category, colors } from "@bidcheck/contract";
import { A4, type TextStyle } from "./typesetting";

const TINT = 0.07;

/** The colour laid thinly over white paper. */
export function tintOf(colour: string): string {
  return colour.replace(/\w\w/g, (channel) =>
    Math.round(255 - (255 - Number.parseInt(channel, 16)) * TINT).toString(16),
  );
}

export function lookOf(category: Category): {
  colour: string;
  tint: string;
} {
  const colour = colors[CATEGORY_COLORS[category]];
  return { colour, tint: tintOf(colour) };
}

export const PADDING = 10;

const MARGIN = 50;
export const FRAME = {
  left: MARGIN,
  width: A4.width - 2 * MARGIN,
  top: 56,
  bottom: A4.height - 68,
};

function style(
  font: TextStyle["font"],
  size: number,
  colour = colors.ink,
): TextStyle {
  return { font, size, colour };
}

const REGULAR = "DejaVuSansCondensed";
const BOLD = "DejaVuSansCondensed-Bold";

export const STYLES = {
  brand: style(BOLD, 9, colors.accent),
  tender: style(BOLD, 17),
  count: style(BOLD, 22),
  section: style(BOLD, 14),
  title: style(BOLD, 11),
  strong: style(BOLD, 10),
  body: style(REGULAR, 10),
  hint: style(REGULAR, 9, colors.muted),
  warning: style(REGULAR, 9, colors.waiting),
  mark: style(BOLD, 8),
  label: style(BOLD, 7.5, colors.muted),
  footer: style(REGULAR, 7.5, colors.muted),
};
