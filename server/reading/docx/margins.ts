import type { ExcerptPlace } from "@bidcheck/contract";
import { attribute, children, switchAt, type XmlNode } from "../office/xml";

/** The headers and footers that some page shows. A section without its own takes the one before. */
export function shownMargins(
  sections: XmlNode[],
  evenDiffers: boolean,
): Map<string, ExcerptPlace> {
  const shown = new Map<string, ExcerptPlace>();
  for (const place of ["header", "footer"] as const) {
    const current = new Map<string | undefined, string | undefined>();
    for (const section of sections) {
      for (const one of children(section, `${place}Reference`))
        current.set(attribute(one, "type") ?? "default", attribute(one, "id"));
      const types = [
        "default",
        switchAt(section, "titlePg") && "first",
        evenDiffers && "even",
      ];
      for (const type of types) {
        const id = type && current.get(type);
        if (id) shown.set(id, place);
      }
    }
  }
  return shown;
}
