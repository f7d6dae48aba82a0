import { officeTextSchema } from "@bidcheck/contract/desk/office";
import { expect, test } from "vitest";
import { textCell, writeRawXlsx } from "../reading/testing/excelFiles";
import {
  paragraph,
  run,
  tableRow,
  writeDocx,
} from "../reading/testing/wordFiles";
import { newEmail, ok } from "../testing/harness";
import { serverSuite } from "../testing/suite";

const server = serverSuite();

test("the provider reads what an Office file shows, and the history says so", async () => {
  const bidder = await server.signIn(newEmail());
  const check = await server.createCheck({ email: bidder.email });
  const word = await server.attach(
    check.id,
    writeDocx(
      `${paragraph(run("Ofertă") + run("ascuns", "<w:vanish/>"))}<w:tbl>${tableRow(["Beton", "12"])}</w:tbl>`,
    ),
    "Oferta.docx",
  );
  const excel = await server.attach(
    check.id,
    writeRawXlsx({
      sheet: `<col min="2" max="2" hidden="1"/><row r="4">${textCell("A4", "Cablu")}${textCell("B4", "adaos")}<c><v>1.25</v></c></row>`,
    }),
    "Deviz.xlsx",
  );
  const path = ({ id }) => `/provider/documents/${id}/text`;
  const read = async (file) =>
    officeTextSchema.parse(await ok(server.provider("GET", path(file))));

  expect((await read(word)).blocks).toEqual([
    { story: 0, place: "body", isRow: false, cells: ["Ofertă"] },
    { story: 0, place: "body", isRow: true, cells: ["Beton", "12"] },
  ]);
  const grid = await read(excel);
  expect(grid.sheets).toEqual([
    {
      name: "Foaie",
      columns: ["A", "C"],
      rows: [
        {
          number: 4,
          cells: [
            [0, "Cablu"],
            [1, "1,25"],
          ],
        },
      ],
    },
  ]);
  expect(await read(excel)).toEqual(grid);

  const { entries } = await ok(
    server.provider("GET", `/provider/checks/${check.id}/history`),
  );
  const readings = entries.filter(({ action }) => action === "document_read");
  expect(readings.map(({ documentId }) => documentId).sort()).toEqual(
    [word.id, excel.id].sort(),
  );
  expect((await bidder.call("GET", path(word))).status).toBe(401);
});
