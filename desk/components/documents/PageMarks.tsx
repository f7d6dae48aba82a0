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
      className={`absolute rounded-sm mix-blend-multiply ${look}`}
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
  const topOf = ({ boxes: [box] }: Mark): number =>
    box ? Math.round(turnBox(box, turns).y * 200) / 2 : Number.NaN;
  return marks.map((mark, at) => {
    const looks = MARK_LOOKS[mark.category];
    const top = topOf(mark);
    const before = marks.slice(0, at).filter((one) => topOf(one) === top);
    return (
      mark.boxes.length > 0 && (
        <Fragment key={mark.key}>
          <Highlight
            boxes={mark.boxes}
            turns={turns}
            look={`cursor-pointer ${mark.active ? looks.active : looks.tint}`}
          />
          <span
            style={{ top: `${top}%`, left: 4 + before.length * 20 }}
            className={`absolute min-w-4 rounded-full px-1 text-center text-[10px] font-bold leading-4 ${looks.badge}`}
          >
            {mark.label}
          </span>
        </Fragment>
      )
    );
  });
}
