import { struckRuns } from "@bidcheck/contract";
import { type ComponentProps, Fragment, type ReactElement } from "react";
import { MARK_LOOKS, TONES } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import type { Unit } from "@/utils/office/lines";
import { UNREAD } from "@/utils/office/selection";
import type { Paint } from "./paint";

function Unread(): ReactElement {
  const { office } = useWords();
  return (
    <span
      title={office.unreadHint}
      className={`rounded px-1 text-xs italic ${TONES.neutral}`}
    >
      {office.unread}
    </span>
  );
}

interface Props extends ComponentProps<"span"> {
  unit: Unit;
  paint: Paint;
}

/** A word or a cell, with the numbers of the findings that start there. */
export function UnitText({
  unit,
  paint,
  className = "",
  ...rest
}: Props): ReactElement {
  const isCursor = paint.isCursor(unit);
  const pieces = unit.text
    .split(new RegExp(`(${UNREAD})+`))
    .flatMap(struckRuns);
  return (
    <span
      data-start={unit.start}
      className={`${className} ${paint.tintOf(unit)} ${isCursor ? "outline-2 -outline-offset-1 outline-progress group-focus:outline" : ""}`}
      {...rest}
    >
      {paint.marksStartingAt(unit).map(({ key, label, category }) => (
        <mark
          key={key}
          className={`mr-1 cursor-pointer rounded-full px-1.5 text-xs font-semibold ${MARK_LOOKS[category].badge}`}
        >
          {label}
        </mark>
      ))}
      {pieces.map(({ text, struck }, at) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a unit's text never changes
        <Fragment key={at}>
          {text === UNREAD ? <Unread /> : struck ? <s>{text}</s> : text}
        </Fragment>
      ))}
    </span>
  );
}
