import type { Topic } from "../../words";

export const publishing: Topic<"publishing"> = {
  begin: "Revizuiți și publicați",
  title: "Înainte de publicare",
  preparing: "Se verifică toate citatele și se pregătește PDF-ul…",
  unfinished: "De completat mai întâi",
  mismatched: "Citate de corectat mai întâi",
  stillWaiting:
    "Verificarea încă așteaptă documente. Dacă mergeți mai departe, solicitările deschise se închid.",
  stopWaiting: "Continuați fără ele",
  noSummary: "Nu ați scris o concluzie.",
  allFound: "Toate citatele au fost găsite în fișiere.",
  unverified: "Citate neverificate",
  unopened: "Fișiere nedeschise de nimeni",
  added: "Noi",
  changed: "Modificate",
  withdrawn: "Retrase",
  ticksLost: "Bife pe care ofertantul le pierde",
  pdfDropped: "PDF-ul propriu al furnizorului va fi înlocuit cu cel de aici.",
  pdf: "Raportul în format PDF",
  goesTo: "Raportul este pentru {email}.",
  back: "Înapoi la ciornă",
  publish: "Publicați raportul",
  correct: "Publicați corectura",
  notConfirmed:
    "Nu am putut confirma publicarea și verificăm în continuare. O nouă încercare nu publică de două ori.",
  discard: "Renunțați la ciornă",
  discardTitle: "Renunțați la această ciornă?",
  discardHint:
    "Tot ce nu este publicat se șterge definitiv, inclusiv modificările colegilor.",
};
