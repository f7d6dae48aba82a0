import type { Topic } from "../words";

export const checks: Topic<"checks"> = {
  title: "Verificările dvs.",
  settings: "Setări",
  changed: "Lista verificărilor s-a schimbat",
  gone: "Această verificare nu mai este disponibilă",
  emptyTitle: "Încă nu există verificări pentru această adresă.",
  emptyHint: "Verificările comandate pe site apar aici.",
  emptyAddress: "V-ați conectat cu adresa {email}",
  status: {
    waiting_for_documents: "Se așteaptă documente",
    being_checked: "În curs de verificare",
    report_ready: "Raport disponibil",
    refunded: "Rambursată",
  },
  order: "Comanda {orderRef}",
  open: {
    rejection_risk: {
      one: "{count} risc de respingere neremediat",
      few: "{count} riscuri de respingere neremediate",
      other: "{count} de riscuri de respingere neremediate",
    },
    to_check: {
      one: "{count} punct de verificat",
      few: "{count} puncte de verificat",
      other: "{count} de puncte de verificat",
    },
  },
  noneOpen: {
    rejection_risk: "Niciun risc de respingere neremediat",
    to_check: "Nimic rămas de verificat",
  },

  uploadState: { sending: "Se trimite…", unfinished: "Încărcare nefinalizată" },
  search: "Căutare în verificări",
  searchHint: "Procedură, autoritate sau număr",
  noMatch: "Nicio verificare nu corespunde căutării",
  noMatchHint: "Încercați mai puține cuvinte sau o parte din număr.",
  past: "Expirate sau rambursate ({count})",

  detailTitle: "Verificare",
  partlyLoaded:
    "Solicitările, fișierele și istoricul nu sunt încă disponibile.",
  previousDeadline: "Termenul-limită s-a modificat. Cel anterior: {when}.",
  timeline: "Stadiu",
  stepAhead: "Urmează",

  requests: "Documente solicitate",
  requestEnd: {
    fulfilled: "Solicitare îndeplinită",
    removed: "Fișierul a fost șters",
    closed: "Nu mai este necesar",
  },
  lastTapMissing: "Fișiere primite; mai trebuie să confirmați",
  upload: "Încărcați",
  uploadFor: "Încărcați: {label}",
  unsent: {
    one: "{count} fișier încă netrimis",
    few: "{count} fișiere încă netrimise",
    other: "{count} de fișiere încă netrimise",
  },
  nothingRequested: "Încă nu s-a solicitat nimic",
  nothingRequestedHint:
    "Dacă verificatorul are nevoie de un document, solicitarea apare aici.",

  beingChecked: "Oferta dumneavoastră este în curs de verificare",
  estimate: "Finalizare estimată: {when}, ora dumneavoastră locală",
  estimatePassed:
    "Durează mai mult decât s-a estimat. Raportul apare aici imediat ce este gata.",
  noEstimate: "Raportul apare aici imediat ce este gata.",

  summary: "Raport",
  openReport: "Deschideți raportul",

  refunded: "Această comandă a fost rambursată",
  refundedHint: "Verificarea s-a încheiat și nu are un raport disponibil.",

  files: {
    bid: "Fișierele dumneavoastră",
    tender: "Documentația de atribuire",
  },
  keptUntil: "{size} · Se păstrează până la {date}",
  signedBy: "Semnat pe numele {name}",
  signerUnknown: "Semnat, dar numele nu a putut fi citit",
  sinceSigning: {
    intact: "Nemodificat după semnare",
    changed: "Modificat după semnare",
    unknown: "Nu se știe dacă a fost modificat după semnare",
  },
  certificateUnchecked:
    "Numele semnatarului provine din certificat. Certificatul în sine nu este verificat.",
  deleteFile: "Ștergeți fișierul",
  deleteNamed: "Ștergeți {name}",
  deleteFileTitle: "Ștergeți acest fișier?",
  deleteFileHint:
    "Se șterge atât pentru dumneavoastră, cât și pentru verificator și nu mai poate fi recuperat. Pasajele citate într-un raport rămân în raport.",
  deleteFileEffect: {
    reopens:
      "Este singurul fișier al solicitării, așa că solicitarea se redeschide.",
    leavesNothing:
      "Este singurul fișier al solicitării. Verificarea continuă fără el și nu puteți trimite altul decât dacă verificatorul îl cere din nou.",
  },
  keepFile: "Păstrați fișierul",
};
