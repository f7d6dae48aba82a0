import { DELETION_WORD } from "@bidcheck/contract";
import type { Topic } from "../words";

export const deletion: Topic<"deletion"> = {
  title: { account: "Ștergerea datelor mele", check: "Ștergerea verificării" },
  warning: "Ștergerea nu poate fi anulată",
  warningHint:
    "Descărcați-vă mai întâi datele, dacă ați putea avea nevoie de ele.",

  goes: "Ce se va șterge",
  checks: {
    one: "{count} verificare",
    few: "{count} verificări",
    other: "{count} de verificări",
  },
  checksHint: "Cu toate rapoartele, constatările și citatele",
  documents: {
    one: "{count} fișier",
    few: "{count} fișiere",
    other: "{count} de fișiere",
  },
  documentsHint: "Trimise odată cu comenzile sau încărcate ulterior",
  ticks: {
    one: "{count} bifă",
    few: "{count} bife",
    other: "{count} de bife",
  },
  ticksHint: "Ce ați marcat ca remediat",
  access: "Contul dumneavoastră",
  accessHint: "Vă vom deconecta aici și pe toate celelalte dispozitive",

  open: "V-ar mai putea fi necesare",
  standing: "Comanda {orderRef} · {status}",
  unfinished: {
    one: "{count} verificare nu este finalizată. Ștergerea oprește lucrul la ea și nu veți primi raportul.",
    few: "{count} verificări nu sunt finalizate. Ștergerea oprește lucrul la ele și nu veți primi rapoartele.",
    other:
      "{count} de verificări nu sunt finalizate. Ștergerea oprește lucrul la ele și nu veți primi rapoartele.",
  },

  kept: "Se păstrează conform legii",
  keptOrder: "Comanda {orderRef}",
  keptUntil: "Până la {date}",
  keptHint:
    "Rămâne doar evidența comenzii: numărul ei, procedura de atribuire, datele calendaristice, stadiul și numărul de constatări. Ea nu este legată de adresa dumneavoastră de e-mail. Fișierele și constatările comenzii se șterg.",
  nothingKept: "Legea nu impune păstrarea evidenței niciunei comenzi.",

  confirmLabel: `Scrieți ${DELETION_WORD} pentru a confirma`,
  needsCapitals: `Scrieți cu majuscule latine: ${DELETION_WORD}`,
  confirm: { account: "Ștergeți tot", check: "Ștergeți verificarea" },
  deleting: "Se șterge…",
  checking: "Întrebăm serverul…",
  offlineHint:
    "Ștergerea necesită conexiune. Nimic nu se va șterge automat mai târziu.",
  waitForExport: "Puteți șterge după ce se încheie descărcarea.",
  withoutCopy: "Ce ștergeți fără să aveți o copie se pierde definitiv.",
  changed: "Rezumatul s-a schimbat",
  changedHint: `Recitiți-l mai sus, apoi scrieți ${DELETION_WORD} dacă doriți să continuați.`,

  done: {
    account: "Datele dumneavoastră au fost șterse",
    check: "Verificarea a fost ștearsă",
    file: "Fișierul a fost șters",
  },
  unconfirmed: {
    account: "Neconfirmat: este posibil ca datele să fi fost deja șterse",
    check: "Neconfirmat: este posibil ca verificarea să fi fost deja ștearsă",
    file: "Neconfirmat: este posibil ca fișierul să fi fost deja șters",
  },
  asking: "Întrebăm serverul în continuare și vă vom anunța aici.",
  signInToSee: "Conectați-vă din nou pentru a vedea ce a rămas.",
  refused: {
    account: "Nu s-a șters nimic",
    check: "Verificarea nu a fost ștearsă",
    file: "Fișierul nu a fost șters",
  },
  notCarriedOut: "Serverul nu a efectuat ștergerea. Puteți reîncerca.",
  outdated: "Ceva s-a schimbat după ce ați citit rezumatul.",
  signInToRepeat: "Conectați-vă din nou dacă încă doriți ștergerea.",
  acknowledge: "OK",

  chooseTitle: "Ștergerea unei verificări",
  chooseHint: "Contul și celelalte verificări rămân",
  search: "Căutare în verificări",
  noMatch: "Nicio verificare nu corespunde",
  noChecks: "Nu aveți verificări de șters",

  fileUnconfirmed: "Ștergere încă neconfirmată",
};
