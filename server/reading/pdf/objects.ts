import type { OpenPage } from "./pdfium";

export const TEXT_OBJECT = 1;
export const PATH_OBJECT = 2;
export const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;
const INVISIBLE = 3;

export interface PageObject {
  object: number;
  type: number;
  /** The groups that it lies in, from the innermost. */
  groups: number[];
}

/** All that the page draws, in order, with groups opened. */
export function objectsOf({ lib, page }: OpenPage): PageObject[] {
  const objects: PageObject[] = [];
  const add = (object: number, groups: number[]): void => {
    const type = lib.FPDFPageObj_GetType(object);
    if (type !== FORM_OBJECT) {
      objects.push({ object, type, groups });
      return;
    }
    const inside = [object, ...groups];
    const count = lib.FPDFFormObj_CountObjects(object);
    for (let index = 0; index < count; index++)
      add(lib.FPDFFormObj_GetObject(object, index), inside);
  };
  const count = lib.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++)
    add(lib.FPDFPage_GetObject(page, index), []);
  return objects;
}

/** Text other than the invisible kind that scanners lay over their picture. */
export function isPrintedText(
  { lib }: OpenPage,
  { object, type }: PageObject,
): boolean {
  return (
    type === TEXT_OBJECT &&
    lib.FPDFTextObj_GetTextRenderMode(object) !== INVISIBLE
  );
}
