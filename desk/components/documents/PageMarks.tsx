import type { Box } from "@bidcheck/contract";
import { type CSSProperties, Fragment, type ReactNode } from "react";
import { MARK_LOOKS } from "@/constants/theme";
import { turnBox } from "@/utils/geometry";
import type { Mark } from "./viewProps";

export function placeOf(box: Box, turns: number): CSSProperties {
  const { x, y, width, height } = turnBox(box, turns);
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

export function Highlight({
  boxes = [],
  turns,
  look,
}: {
  boxes?: Box[];
  turns: number;
  look: string;
}): ReactNode {
  return [...boxes.entries()].map(([line, box]) => (
    <mark
      key={line}
      style={placeOf(box, turns)}
      className={`absolute rounded-sm ${look}`}
    />
  ));
}

/** Each finding's words, and its number in the margin. */
export function PageMarks({
  marks,
  turns,
}: {
  marks: Mark[];
  turns: number;
}): ReactNode {
  return marks.map(({ key, label, category, active, boxes }) => {
    const looks = MARK_LOOKS[category];
    return (
      boxes[0] && (
        <Fragment key={key}>
          <Highlight
            boxes={boxes}
            turns={turns}
            look={`cursor-pointer ${active ? looks.active : looks.tint}`}
          />
          <span
            style={placeOf(boxes[0], turns)}
            className="pointer-events-none absolute"
          >
            <span
              className={`absolute bottom-[85%] right-full min-w-4 translate-x-1 rounded-full px-1 text-center text-[10px] font-bold leading-4 ${looks.badge}`}
            >
              {label}
            </span>
          </span>
        </Fragment>
      )
    );
  });
}
