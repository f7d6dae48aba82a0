import type { GridSheet } from "@bidcheck/contract/desk/office";
import { type ReactElement, useMemo } from "react";
import { useWords } from "@/hooks/useWords";
import { widthsOf } from "@/utils/office/columns";
import { columnOf, unitsOf } from "@/utils/office/lines";
import { LineList } from "./LineList";
import type { LoadedViewProps } from "./OfficeFile";
import { UnitText } from "./UnitText";

/** In characters. */
const NUMBERS_WIDTH = 7;
const CELL_PADDING = 3;
const AMOUNT = /^[-(]?\d[\d.,\p{M}]*\)?(?: ?\S{1,3})?$/u;
const HEADING = "border-b border-r bg-canvas py-1 text-center text-muted";

export function SheetGrid({
  sheet,
  ...props
}: LoadedViewProps & { sheet: GridSheet }): ReactElement {
  const { office } = useWords();
  const { lines } = props;
  const { range, widths } = useMemo(() => {
    const from = lines.findIndex(({ inSheet }) => inSheet?.sheet === sheet);
    const range: [number, number] = [from, from + sheet.rows.length];
    const widths = widthsOf(lines.slice(...range), sheet.columns.length);
    return { range, widths: widths.map(({ wanted }) => wanted + CELL_PADDING) };
  }, [lines, sheet]);
  const tracks = [NUMBERS_WIDTH, ...widths];
  const grid = { gridTemplateColumns: `${tracks.join("ch ")}ch 1fr` };

  return (
    <div className="flex min-h-0 flex-1 flex-col text-xs leading-5">
      <LineList
        {...props}
        range={range}
        label={sheet.name}
        hint={office.sheetHint}
        usualHeight={29}
        style={{ minWidth: `${tracks.reduce((sum, width) => sum + width)}ch` }}
        header={
          <>
            <div className="absolute inset-0 grid" style={grid}>
              {["", ...sheet.columns].map((letters) => (
                <span key={letters} className="border-r" />
              ))}
            </div>
            <div className="sticky top-0 z-20 grid" style={grid}>
              <span className={`sticky left-0 ${HEADING}`} />
              {[...sheet.columns, ""].map((letters) => (
                <span key={letters} className={HEADING}>
                  {letters}
                </span>
              ))}
            </div>
          </>
        }
      >
        {(line, paint) => (
          <div className="grid cursor-cell border-b" style={grid}>
            <span className={`sticky left-0 z-10 -mb-px ${HEADING}`}>
              {lines[line]?.inSheet?.number}
            </span>
            {unitsOf(lines, line).map((unit, at, units) => {
              const column = columnOf(lines, unit);
              const next = units[at + 1];
              const isAmount = AMOUNT.test(unit.text);
              // As in Excel, long text runs on over the empty cells beside it.
              const runsOn =
                !isAmount &&
                unit.text.length > (widths[column] ?? 0) - CELL_PADDING;
              const room =
                (next ? columnOf(lines, next) : widths.length + 1) - column;
              return (
                <span
                  key={unit.start}
                  className="mr-px grid bg-paper"
                  style={{
                    gridColumn: `${column + 2} / span ${runsOn ? room : 1}`,
                  }}
                >
                  <UnitText
                    unit={unit}
                    paint={paint}
                    className={`max-w-[70ch] whitespace-pre-line px-1.5 py-1 [overflow-wrap:anywhere] ${isAmount ? "text-right tabular-nums" : ""}`}
                  />
                </span>
              );
            })}
          </div>
        )}
      </LineList>
    </div>
  );
}
