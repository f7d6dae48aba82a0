import type { Mark } from "@/components/documents/viewProps";
import { MARK_LOOKS, SELECTION_TINT, TARGET_TINT } from "@/constants/theme";
import type { Stretch } from "@/utils/office/lines";
import {
  covers,
  type Extent,
  extentOf,
  type Selection,
} from "@/utils/office/selection";

export interface Paint {
  /** Class names for a unit, or for the space between two. */
  tintOf(stretch: Stretch): string;
  isCursor(unit: Stretch): boolean;
  marksOn(unit: Stretch): Mark[];
  marksStartingAt(unit: Stretch): Mark[];
}

export function paintOf(
  marks: (Mark & { extents: Extent[] })[],
  target: Extent[],
  selection: Selection | null,
): Paint {
  const isCursor = (unit: Stretch): boolean =>
    selection !== null && covers([selection.focus, selection.focus], unit);
  const selected =
    selection && !isCursor(selection.anchor) && extentOf(selection);
  const marksOn = (stretch: Stretch): Mark[] =>
    marks.filter(({ extents }) => extents.some((one) => covers(one, stretch)));
  return {
    isCursor,
    marksOn,
    marksStartingAt: (unit) =>
      marks.filter(
        ({ extents: [first] }) => first && covers([first[0], first[0]], unit),
      ),
    tintOf(stretch) {
      if (selected && covers(selected, stretch)) return SELECTION_TINT;
      const over = marksOn(stretch);
      const active = over.find((mark) => mark.active);
      if (!active && target.some((one) => covers(one, stretch)))
        return TARGET_TINT;
      const mark = active ?? over[0];
      return mark
        ? `${MARK_LOOKS[mark.category].tint} ${active ? "shadow-[inset_0_-2px_0] shadow-ink/60" : ""}`
        : "";
    },
  };
}
