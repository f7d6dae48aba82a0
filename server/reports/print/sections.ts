// The body of the PDF: a section for each category, one for what was withdrawn, and the files.

import type { ServerWords } from "@bidcheck/catalogue/server";
import { colors, type WithdrawnFinding } from "@bidcheck/contract";
import { beside, type Row, space, textRows } from "./column";
import { findingRows, titleRows } from "./finding";
import { lookOf, STYLES } from "./look";
import type { Group, PrintedReport } from "./printed";
import type { Document } from "./typesetting";

function headingRows(
  document: Document,
  name: string,
  count: number,
  hint: string,
  colour: string,
): Row[] {
  const heading = `${name} (${count})`;
  return [
    space(24),
    ...beside(textRows(document, heading, { ...STYLES.section, colour }), () =>
      document.outline.addItem(heading),
    ),
    ...textRows(document, hint, STYLES.hint),
  ];
}

/** A heading goes with its first block, so that it never ends a page. */
function section(heading: Row[], [first = [], ...rest]: Row[][]): Row[][] {
  return [[...heading, ...first], ...rest];
}

export function groupBlocks(
  document: Document,
  words: ServerWords,
  { category, findings }: Group,
): Row[][] {
  const { terms, print } = words;
  const { name } = terms.categories[category];
  const { colour } = lookOf(category);
  const hint = findings.length > 0 ? print.meanings[category] : print.none;
  return section(
    headingRows(document, name, findings.length, hint, colour),
    findings.map((finding) => findingRows(document, words, finding)),
  );
}

export function withdrawnBlocks(
  document: Document,
  { print }: ServerWords,
  withdrawn: WithdrawnFinding[],
): Row[][] {
  if (withdrawn.length === 0) return [];
  return section(
    headingRows(
      document,
      print.withdrawn,
      withdrawn.length,
      print.withdrawnHint,
      colors.muted,
    ),
    withdrawn.map((finding) => [
      space(6),
      ...titleRows(document, finding, STYLES.body, colors.muted),
    ]),
  );
}

export function fileBlocks(
  document: Document,
  { print }: ServerWords,
  files: PrintedReport["files"],
): Row[][] {
  if (files.length === 0) return [];
  return section(
    headingRows(
      document,
      print.files,
      files.length,
      print.filesHint,
      colors.muted,
    ),
    (["bid", "tender"] as const).flatMap((role) => {
      const names = files
        .filter((file) => file.role === role)
        .map(({ fileName }) => [
          space(2),
          ...textRows(document, fileName, STYLES.body),
        ]);
      const label = textRows(
        document,
        print.roles[role].toUpperCase(),
        STYLES.label,
      );
      return names.length > 0 ? section([space(10), ...label], names) : [];
    }),
  );
}
