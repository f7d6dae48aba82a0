import type { Topic } from "../words";

export const print: Topic<"print"> = {
  documentTitle: "Raport de verificare a ofertei: {tenderRef}",
  brand: "BID CHECKER  ·  RAPORT DE CONFORMITATE",
  draftBrand: "BID CHECKER  ·  PROIECT DE RAPORT, NEPUBLICAT",
  deadline: "Termen-limită de depunere",
  order: "Comandă",
  provider: "Verificare efectuată de",
  reviewer: "Verificator",
  support: "Adresă pentru întrebări",
  published: "Raport publicat",
  made: "PDF generat",
  fullTime: "EEEE, d MMMM yyyy, HH:mm",
  corrected: "Raport corectat {when}",
  meanings: {
    rejection_risk: "Aceste aspecte pot duce la respingerea ofertei.",
    to_check: "Analizați aceste aspecte înainte de a depune oferta.",
    in_order: "Aspecte verificate, care nu necesită remedieri.",
  },
  none: "Nicio constatare.",
  fixedCount: {
    one: "{count} remediată",
    few: "{count} remediate",
    other: "{count} remediate",
  },
  onPage: "{document}  ·  pagina {page}",
  inCell: "{document}  ·  foaia {sheet}, celula {cell}",
  withoutPage: "{document}  ·  fără pagină",
  noQuote: "Nu există un pasaj de citat.",
  markedInApp:
    "Verificatorul a marcat locul pe pagina indicată. Deschideți constatarea în aplicație pentru a-l vedea.",
  files: "Fișierele verificării",
  filesHint: "Fișierele existente la întocmirea raportului.",
  roles: { bid: "Oferta dumneavoastră", tender: "Documentația de atribuire" },
  withdrawn: "Constatări retrase de verificator",
  withdrawnHint: "Acestea nu mai sunt valabile. Nu mai lucrați la ele.",
};
