import type { Topic } from "../../words";

export const queue: Topic<"queue"> = {
  searchHint: "Căutați după procedură, comandă, ofertant sau verificator",
  groups: {
    being_checked: "De verificat",
    waiting_for_documents: "Așteaptă documente",
    report_ready: "Publicate",
    over: "Cu termen expirat sau rambursate",
  },
  empty: "Nu există încă nicio comandă",
  emptyHint:
    "Comenzile de pe site apar aici. Puteți adăuga și dumneavoastră una.",
  more: "Afișați mai multe",
  onlyRecord: "Ștearsă: se păstrează doar evidența",
  addressNeeded:
    "Ascunsă după o restaurare: un administrator trebuie să reintroducă adresa",
  untaken: "Nepreluată",
  take: "Preluați",
  release: "Eliberați",
  mailFailing: "E-mailurile nu se trimit",
  mailFailingHint:
    "Este posibil ca ofertanții și personalul să nu primească coduri de conectare sau notificări. Anunțați persoana care administrează serverul.",
};
