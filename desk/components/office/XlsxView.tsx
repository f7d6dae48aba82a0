import { type ReactElement, useEffect, useMemo, useState } from "react";
import { Tab, TabList, TabPanel, Tabs } from "react-aria-components";
import type { DocumentViewProps } from "@/components/documents/viewProps";
import { useWords } from "@/hooks/useWords";
import { type LoadedViewProps, OfficeFile } from "./OfficeFile";
import { SheetGrid } from "./SheetGrid";

function Workbook(props: LoadedViewProps): ReactElement {
  const { office } = useWords();
  const { lines, locate, target } = props;
  const sheets = useMemo(
    () => [...new Set(lines.flatMap(({ inSheet }) => inSheet?.sheet ?? []))],
    [lines],
  );
  const [shown, show] = useState(sheets[0]?.name);
  useEffect(() => {
    const first = target && locate(target)[0]?.[0];
    if (first) show(lines[first.line]?.inSheet?.sheet.name);
  }, [target, locate, lines]);

  return (
    <Tabs
      selectedKey={shown}
      onSelectionChange={(name) => show(String(name))}
      className="isolate flex min-h-0 flex-1 flex-col"
    >
      <TabList
        aria-label={office.sheets}
        className="flex shrink-0 gap-1 overflow-x-auto border-b bg-paper px-2 py-1.5"
      >
        {sheets.map(({ name }) => (
          <Tab
            key={name}
            id={name}
            className="cursor-pointer whitespace-nowrap rounded-lg px-2.5 py-1.5 text-xs font-semibold text-muted hover:bg-canvas data-[selected]:bg-accent/10 data-[selected]:text-accent-deep"
          >
            {name}
          </Tab>
        ))}
      </TabList>
      {sheets.map((sheet) => (
        <TabPanel
          key={sheet.name}
          id={sheet.name}
          className="flex min-h-0 flex-1 flex-col"
        >
          <SheetGrid {...props} sheet={sheet} />
        </TabPanel>
      ))}
    </Tabs>
  );
}

export function XlsxView(props: DocumentViewProps): ReactElement {
  return <OfficeFile {...props} view={Workbook} />;
}
