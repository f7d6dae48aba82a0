import type { Topic } from "../words";

export const reportPdf: Topic<"reportPdf"> = {
  title: "Raport PDF",
  download: "Descărcați PDF-ul",
  fileName: "Verificare ofertă {tenderRef}",
  downloading: "Se descarcă PDF-ul",
  share: "Partajați",
  shareFailed: "PDF-ul nu a putut fi partajat. Reîncercați.",
  savedCopy: "Se afișează copia salvată",
  checking: "Se caută o copie mai nouă",
  outdated: "Această copie nu mai este actuală",
  replacing: "Această copie nu mai este actuală. O descărcăm pe cea nouă",
  lags: {
    revision: "Verificatorul a corectat raportul după salvarea ei.",
    deadline: "Termenul-limită s-a modificat după salvarea ei.",
    ticks: "Îi lipsesc cele mai recente modificări ale bifelor.",
    details: "Verificarea s-a modificat după salvarea ei.",
    language: "A fost salvată în altă limbă.",
  },
  update: "Actualizați",
  shareOutdated: "Partajați copia veche",
  noViewer: "PDF-ul este salvat pe acest dispozitiv",
  noViewerHint:
    "Browserul nu îl poate afișa aici. Folosiți „Partajați” pentru a-l deschide.",
  noReport: "Această verificare nu are raport.",
};
