import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { writeBidPdf } from "../samples/bidPdf";
import { failTo, saveNewFile } from "./files";
import { printText } from "./terminal";

// docs/provider.md quotes these pages.
const PAGES = [
  `# Formular de ofertă

Ne oferim să furnizăm mobilierul școlar pentru suma de 248.500 lei, fără TVA.

Oferta este valabilă 120 de zile de la termenul de depunere.`,
  `# Garanția de participare

Garanția de participare, în valoare de 2.400 lei, este valabilă 60 de zile.`,
];

export async function saveExampleBid(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true }).catch(failTo("create", folder));
  const path = join(folder, "Oferta.pdf");
  await saveNewFile(path, await writeBidPdf(PAGES));
  printText(`Saved ${path}.`);
}
