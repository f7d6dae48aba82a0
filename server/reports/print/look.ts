import type { Category } from "@bidcheck/contract";
import { A4, type TextStyle } from "./typesetting";

export const COLOURS = {
  ink: "#20222c",
  muted: "#5b5e6b",
  accent: "#c71c4b",
  canvas: "#f5f6f9",
  hairline: "#dcdee5",
};

export const CATEGORIES: Record<
  Category,
  { name: string; meaning: string; colour: string; tint: string }
> = {
  rejection_risk: {
    name: "Rejection risks",
    meaning: "These can get the bid rejected.",
    colour: COLOURS.accent,
    tint: "#fbeef2",
  },
  to_check: {
    name: "To check",
    meaning: "Look at these before you submit.",
    colour: "#b45309",
    tint: "#fdf6ee",
  },
  in_order: {
    name: "In order",
    meaning: "Checked, with nothing to correct.",
    colour: "#047857",
    tint: "#ecf6f2",
  },
};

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
  colour = COLOURS.ink,
): TextStyle {
  return { font, size, colour };
}

const REGULAR = "DejaVuSansCondensed";
const BOLD = "DejaVuSansCondensed-Bold";

export const STYLES = {
  brand: style(BOLD, 9, COLOURS.accent),
  tender: style(BOLD, 17),
  count: style(BOLD, 22),
  section: style(BOLD, 14),
  title: style(BOLD, 11),
  body: style(REGULAR, 10),
  hint: style(REGULAR, 9, COLOURS.muted),
  label: style(BOLD, 7.5, COLOURS.muted),
  footer: style(REGULAR, 7.5, COLOURS.muted),
};
