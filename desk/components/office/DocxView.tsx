import { startOfCell } from "@bidcheck/contract/desk/office";
import { Fragment, type ReactElement, useMemo } from "react";
import type { DocumentViewProps } from "@/components/documents/viewProps";
import { useWords } from "@/hooks/useWords";
import { type ColumnWidth, tableWidthsOf } from "@/utils/office/columns";
import { type Line, unitsOf } from "@/utils/office/lines";
import { LineList } from "./LineList";
import { type LoadedViewProps, OfficeFile } from "./OfficeFile";
import type { Paint } from "./paint";
import { UnitText } from "./UnitText";

interface BlockProps {
  lines: Line[];
  line: number;
  widths: ColumnWidth[];
  paint: Paint;
}

const TEXT = "whitespace-pre-line [overflow-wrap:anywhere]";

function Block({ lines, line, widths, paint }: BlockProps): ReactElement {
  const { cells = [], isRow } = lines[line] ?? {};
  const text = cells.join("\t");
  const units = unitsOf(lines, line);
  const wordsIn = (cell: number): ReactElement[] =>
    units
      .filter((unit) => unit.cell === cell)
      .map((unit, at, all) => {
        const space = {
          line,
          start: unit.end,
          end: all[at + 1]?.start ?? unit.end,
        };
        return (
          <Fragment key={unit.start}>
            <UnitText unit={unit} paint={paint} />
            <span className={paint.tintOf(space)}>
              {text.slice(space.start, space.end)}
            </span>
          </Fragment>
        );
      });
  if (!isRow) return <p className={`py-1.5 leading-6 ${TEXT}`}>{wordsIn(0)}</p>;

  const columns = widths.map(
    ({ least, wanted }) => `minmax(${least + 2}ch, ${wanted}fr)`,
  );
  return (
    <div
      className="grid text-xs leading-5"
      style={{ gridTemplateColumns: columns.join(" ") }}
    >
      {cells.map((content, cell) => (
        <p
          key={startOfCell(cells, cell)}
          data-cell={content.trim() ? cell : undefined}
          className={`-mb-px -mr-px border border-ink/20 px-1.5 py-1 ${TEXT}`}
        >
          {wordsIn(cell)}
        </p>
      ))}
    </div>
  );
}

function Text(props: LoadedViewProps): ReactElement {
  const { office, excerpt } = useWords();
  const { lines } = props;
  const widths = useMemo(() => tableWidthsOf(lines), [lines]);
  return (
    <LineList
      {...props}
      range={[0, lines.length]}
      label={office.text}
      hint={office.textHint}
      usualHeight={56}
      style={{ paddingTop: 12 }}
    >
      {(line, paint) => {
        const { story, place = "body" } = lines[line] ?? {};
        return (
          <div className="mx-auto max-w-3xl cursor-text px-6">
            {place !== "body" && story !== lines[line - 1]?.story && (
              <p className="group-label mt-3 border-t pt-3">
                {excerpt.places[place]}
              </p>
            )}
            <Block
              lines={lines}
              line={line}
              widths={widths[line] ?? []}
              paint={paint}
            />
          </div>
        );
      }}
    </LineList>
  );
}

export function DocxView(props: DocumentViewProps): ReactElement {
  return <OfficeFile {...props} view={Text} />;
}
