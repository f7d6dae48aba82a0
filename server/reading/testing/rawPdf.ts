// PDFs as other programs write them, which PDFKit will not: fields, signatures, fonts left out.
import type { DocumentFile } from "../reader";
import { asPdf } from "./fixtures";

interface RawPage {
  /** It may use `/Off`, a layer that is switched off. */
  content?: string;
  /** Dictionaries, by their names in `content`. `/Helv` is always there. */
  fonts?: Record<string, string>;
  /** The insides of each field's dictionary. `APPEARANCE{…}` stands for a stream of that content. */
  fields?: string[];
  form?: string;
  catalog?: string;
}

const HELVETICA =
  "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>";

export function utf16(text: string): string {
  return `<feff${Buffer.from(text, "utf16le").swap16().toString("hex")}>`;
}

export function textAt(
  x: number,
  y: number,
  text: string,
  font = "Helv",
): string {
  return `BT /${font} 12 Tf ${x} ${y} Td (${text}) Tj ET\n`;
}

/** A font that is only named, in which the codes from "a" on mean these letters. */
export function absentFont(name: string, letters: string): string {
  const names = [...letters].map(
    (letter) =>
      `/uni${letter.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}`,
  );
  return `<< /Type /Font /Subtype /TrueType /BaseFont /${name} /FirstChar 97 /LastChar ${96 + names.length}
    /Widths [${"700 ".repeat(names.length)}] /FontDescriptor << /Type /FontDescriptor /FontName /${name} /Flags 32 >>
    /Encoding << /BaseEncoding /WinAnsiEncoding /Differences [97 ${names.join(" ")}] >> >>`;
}

/** One page of 600 by 800 points, with y pointing up. */
export function rawPdf({
  content = "",
  fonts = {},
  fields = [],
  form = "",
  catalog = "",
}: RawPage): DocumentFile {
  const objects = ["", "<< /Type /Pages /Kids [3 0 R] /Count 1 >>", ""];
  const add = (object: string): string => `${objects.push(object)} 0 R`;
  const addStream = (data: string, entries = ""): string =>
    add(`<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`);

  const named = Object.entries({ Helv: HELVETICA, ...fonts }).map(
    ([name, font]) => `/${name} ${add(font)}`,
  );
  const layer = add("<< /Type /OCG /Name (Off) >>");
  const resources = `<< /Font << ${named.join(" ")} >> /Properties << /Off ${layer} >> >>`;
  const widgets = fields.map((field) => {
    const entries = field.replace(/APPEARANCE\{(.*?)\}/gs, (_, drawing) =>
      addStream(
        drawing,
        `/Subtype /Form /BBox [0 0 200 20] /Resources ${resources}`,
      ),
    );
    return add(
      `<< /Type /Annot /Subtype /Widget /P 3 0 R /T (f${objects.length}) ${entries} >>`,
    );
  });
  const list = `[${widgets.join(" ")}]`;
  objects[2] = `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /Resources ${resources} /Annots ${list} /Contents ${addStream(content)} >>`;
  objects[0] = `<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields ${list} /DA (/Helv 12 Tf 0 g) /DR ${resources} ${form} >> /OCProperties << /OCGs [${layer}] /D << /OFF [${layer}] >> >> ${catalog} >>`;

  let file = "%PDF-1.7\n";
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [place, object] of objects.entries()) {
    index += `${String(file.length).padStart(10, "0")} 00000 n \n`;
    file += `${place + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF\n`;
  return asPdf(Buffer.from(file + index + trailer, "latin1"));
}
