import { randomBytes } from "node:crypto";
import { ACCEPTED_TYPES, MAX_UNZIPPED_BYTES } from "@bidcheck/contract";
import { unzipSync, Zip, ZipDeflate } from "fflate";
import { describe, expect, test } from "vitest";
import { paragraph, writeDocx } from "../reading/testing/wordFiles";
import { writeBidPdf } from "../samples/bidPdf";
import { writeXlsx } from "../samples/workbook";
import { picture, zipOf } from "../testing/files";
import { fileForm, newEmail, ok } from "../testing/harness";
import { objectKeys } from "../testing/inventory";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const pdf = await writeBidPdf(["Oferta"]);
const docx = writeDocx(paragraph("Oferta"));
const after = (lead, bytes = pdf) =>
  Buffer.concat([Buffer.from(lead, "latin1"), bytes]);

/** As LibreOffice writes it: no entry says its size before its content. */
function streamed(file) {
  const pieces = [];
  const zip = new Zip((_, piece) => pieces.push(piece));
  for (const [name, content] of Object.entries(unzipSync(file))) {
    const entry = new ZipDeflate(name, { level: 0 });
    zip.add(entry);
    entry.push(content, true);
  }
  zip.end();
  return Buffer.concat(pieces);
}

function oldContainer(stream) {
  const file = Buffer.alloc(600_000);
  file.write("d0cf11e0a1b11ae1", "hex");
  file.write(stream, 512 * 1_001 + 128, "utf16le");
  return file;
}

function declaringTooMuch() {
  const file = Buffer.from(docx);
  file.writeUInt32LE(
    MAX_UNZIPPED_BYTES + 1,
    file.lastIndexOf("word/document.xml") - 22,
  );
  return file;
}

function withEntries(change) {
  const entries = unzipSync(docx);
  return zipOf({ ...entries, ...change(entries) });
}

describe.each(["bidder", "provider"])("sent by the %s", (sender) => {
  async function destination() {
    const bidder = await server.signIn(newEmail());
    const { id } = await server.createCheck({ email: bidder.email });
    const request = await server.requestDocument(id);
    return (bytes, name) =>
      sender === "bidder"
        ? bidder.call(
            "POST",
            `/checks/${id}/requests/${request.id}/documents`,
            fileForm(bytes, name),
          )
        : server.provider(
            "POST",
            `/provider/checks/${id}/documents`,
            fileForm(bytes, name),
          );
  }

  test.each([
    ["a JPG", "jpg", () => picture("jpeg")],
    ["a PNG", "png", () => picture("png")],
    [
      "a streamed DOCX with a photo",
      "docx",
      () =>
        streamed(
          writeDocx(
            paragraph("Foto"),
            {},
            { "word/media/a.jpg": randomBytes(1_200_000) },
          ),
        ),
    ],
    [
      "a streamed price list over 1 MiB",
      "xlsx",
      () =>
        streamed(
          writeXlsx([
            { name: "Preturi", rows: Array(15_000).fill(["Beton", 12]) },
          ]),
        ),
    ],
    ["a PDF after a line break", "pdf", () => after("\r\n")],
    [
      "a PDF after 1,000 bytes",
      "pdf",
      () => after("Warning: headers sent\n".padEnd(1_000)),
    ],
  ])("%s is accepted under any name", async (_, extension, make) => {
    const send = await destination();
    expect(await ok(send(await make(), "fisier.doc"))).toMatchObject({
      mimeType: ACCEPTED_TYPES[extension],
      problem: null,
    });
  });

  test.each([
    [
      "foto.jpg",
      "heic_photo",
      () => Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"),
    ],
    ["OFERTA.DOC", "other_document", () => oldContainer("WordDocument")],
    ["deviz.xls", "other_spreadsheet", () => oldContainer("Workbook")],
    ["parola.xlsx", "encrypted", () => oldContainer("EncryptedPackage")],
    ["oferta.odt", "other_document", () => zipOf({ "content.xml": "<a/>" })],
    ["tot.docx", "archive", () => zipOf({ "a.txt": "a" })],
    ["arhiva.pdf", "archive", () => zipOf({ "a.pdf": pdf })],
    [
      "schimbat.docx",
      "damaged",
      () =>
        Buffer.from(
          streamed(docx).toString("latin1").replace("Oferta", "Ofertc"),
          "latin1",
        ),
    ],
    ["taiat.docx", "damaged", () => docx.subarray(0, -60)],
    [
      "macro.docx",
      "other_type",
      () =>
        withEntries((all) => ({
          "[Content_Types].xml": String(
            Buffer.from(all["[Content_Types].xml"]),
          ).replace("document.main", "template.main"),
        })),
    ],
    ["pagina.pdf", "other_type", () => Buffer.from("<html>%PDF-1.7</html>")],
    ["departe.pdf", "other_type", () => after(" ".repeat(1_100))],
    ["bomba.docx", "unzipped_too_large", declaringTooMuch],
  ])("%s is refused as %s, and not stored", async (name, detail, make) => {
    const send = await destination();
    const before = await objectKeys(server.context);
    expect(await send(make(), name)).toMatchObject(
      detail === "unzipped_too_large"
        ? refusal(413, "file_too_large", { detail })
        : refusal(415, "unsupported_type", { detail }),
    );
    expect(await objectKeys(server.context)).toEqual(before);
  });
});
