import type { Topic } from "../words";

export const report: Topic<"report"> = {
  title: "Raport",
  categories: {
    rejection_risk: {
      empty: "Niciun risc de respingere în acest raport",
      emptyHint: "Parcurgeți „De verificat” înainte de a depune oferta.",
    },
    to_check: {
      empty: "Nimic de verificat",
      emptyHint: "Verificatorul nu v-a lăsat niciun punct de confirmat.",
    },
    in_order: {
      empty: "Nimic trecut la „În regulă”",
      emptyHint: "Raportul conține doar ce necesită atenția dumneavoastră.",
    },
  },
  notReady: "Raportul nu este încă gata",
  notReadyHint: "Va apărea aici imediat ce îl publică verificatorul.",
  progress: "remediate {fixed}/{total}",
  tabCount: {
    one: "{tab}, {count} constatare",
    few: "{tab}, {count} constatări",
    other: "{tab}, {count} de constatări",
  },
  tabMatches: {
    one: "{tab}, {count} rezultat",
    few: "{tab}, {count} rezultate",
    other: "{tab}, {count} de rezultate",
  },
  allRisksFixed: "Toate riscurile de respingere sunt marcate ca remediate.",
  search: "Căutare în constatări",
  searchHint: "Căutare",
  clearSearch: "Ștergeți textul căutat",
  hideFixed: "Neremediate",
  byDocument: "Pe documente",
  noMatches: "Niciun rezultat în această filă",
  noMatchesHint: "Rezultatele se numără separat pentru fiecare filă.",
  allHidden: "Aici totul este marcat ca remediat",
  showFixed: "Afișați-le pe cele remediate",
  numbered: "{number}. {title}",
  reopened: {
    one: "{count} constatare marcată ca neremediată în altă parte",
    few: "{count} constatări marcate ca neremediate în altă parte",
    other: "{count} de constatări marcate ca neremediate în altă parte",
  },
  send: "Copiați sau partajați aceste constatări",
  sendDocument: "Copiați sau partajați constatările din {name}",
  sendTitle: "Trimiteți unui coleg",
  sendHint:
    "Ca text simplu, cu numărul, citatul și recomandarea fiecărei constatări. Constatările ascunse de căutare sau de filtrul „Neremediate” nu se trimit.",
  allTabs: "Toate filele",
  findingCount: {
    one: "{count} constatare",
    few: "{count} constatări",
    other: "{count} de constatări",
  },
  copyScope: "Copiați: {scope}",
  shareScope: "Partajați: {scope}",
  sourcePane: "Document",
  listPane: "Constatări",
  choose: "Alegeți o constatare",
  chooseHint: "Se deschide aici, alături de pagina ei.",
  noPage: "Nicio pagină de afișat",
  noPageHint: "Constatarea nu citează o pagină care să poată fi afișată aici.",
  keys: {
    move: "Navigare",
    tick: "Bifare",
    search: "Căutare",
    space: "Spațiu",
  },
  page: "Pagina {page}",
  pageless: "Fără pagină",
  tick: "Remediată: {title}",
  waiting: "Așteaptă sincronizarea",
  changed: {
    fixed: {
      app: "Marcată ca remediată în aplicație, {when}",
      web: "Marcată ca remediată pe web, {when}",
      other: "Marcată ca remediată în altă parte, {when}",
    },
    notFixed: {
      app: "Marcată ca neremediată în aplicație, {when}",
      web: "Marcată ca neremediată pe web, {when}",
      other: "Marcată ca neremediată în altă parte, {when}",
    },
  },
  notStored:
    "Dispozitivul nu mai are spațiu. Țineți aplicația deschisă până se sincronizează bifa.",
  overridden: {
    fixed: {
      app: "O modificare mai nouă din aplicație a marcat constatarea „{title}” ca remediată.",
      web: "O modificare mai nouă de pe web a marcat constatarea „{title}” ca remediată.",
      other:
        "O modificare mai nouă din altă parte a marcat constatarea „{title}” ca remediată.",
    },
    notFixed: {
      app: "O modificare mai nouă din aplicație a marcat constatarea „{title}” ca neremediată.",
      web: "O modificare mai nouă de pe web a marcat constatarea „{title}” ca neremediată.",
      other:
        "O modificare mai nouă din altă parte a marcat constatarea „{title}” ca neremediată.",
    },
  },
  overriddenMany: {
    one: "Modificări mai noi făcute în altă parte v-au înlocuit {count} bifă.",
    few: "Modificări mai noi făcute în altă parte v-au înlocuit {count} bife.",
    other:
      "Modificări mai noi făcute în altă parte v-au înlocuit {count} de bife.",
  },
};
