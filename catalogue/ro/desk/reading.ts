import type { Topic } from "../../words";

export const reading: Topic<"reading"> = {
  files: "Fișiere și căutare",
  hideFiles: "Ascundeți fișierele",
  showFiles: "Afișați fișierele și căutarea",
  roles: {
    bid: "Ofertă",
    tender: "Documentație",
  },
  pageCount: {
    one: "{count} pagină",
    few: "{count} pagini",
    other: "{count} de pagini",
  },
  problems: {
    locked: "Protejat cu parolă",
    damaged: "Fișier deteriorat",
  },
  openBeside: "Deschideți ca al doilea document: {name}",
  closeFile: "Închideți {name}",
  noFiles: "Această verificare nu are fișiere",
  typeInstead: "Puteți totuși să scrieți constatări.",
  pages: "Pagini",
  markArea: "Marcați o zonă",
  areaHint:
    "Trasați un chenar, de exemplu în jurul unei ștampile sau al unei semnături lipsă.",
  keys: "← → deplasare, Shift + săgeți selectare, Enter citare, Esc anulare.",
  recognising: "Se citește pagina {page}…",
  wordsFailed:
    "Textul paginii nu s-a încărcat. Selectați din nou sau marcați o zonă.",
  search: "Căutați în fișiere",
  hitCount: {
    one: "{count} rezultat.",
    few: "{count} rezultate.",
    other: "{count} de rezultate.",
  },
  moreHits: "Sunt și altele: adăugați un cuvânt.",
  stillReading: "Pagini citite până acum: {pagesRead} din {pagesToRead}",
  moreMayCome: "Rezultatele din celelalte vor apărea aici.",
  notSearched: "În acest fișier nu se poate căuta, în tot sau în parte.",
};
