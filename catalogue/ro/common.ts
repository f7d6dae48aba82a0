import type { Topic } from "../words";

export const common: Topic<"common"> = {
  appName: "Bid Checker",
  back: "Înapoi",
  close: "Închideți",
  cancel: "Anulați",
  retry: "Reîncercați",
  show: "Afișați",
  loading: "Se încarcă",
  expanded: "Extins",
  updating: "Se actualizează…",
  noConnection: "Fără conexiune",
  loadFailed: "Nu am putut prelua datele, reîncercați",
  loadFailedHint: "Problema este la noi. Reîncercați în câteva clipe.",
  offlineHint: "Se va încărca imediat ce revine conexiunea.",
  appOutdated: "Aplicația trebuie actualizată",
  appOutdatedHint: {
    web: "Reîncărcați pagina pentru a obține cea mai nouă versiune. Bifele se păstrează.",
    app: "Instalați cea mai nouă versiune din App Store. Bifele se păstrează.",
  },
  lastUpdated: "Ultima actualizare: {when}",
  deadlinePassed: "Termen expirat",
  dueToday: "Termenul expiră azi",
  daysLeft: {
    one: "A mai rămas {count} zi",
    few: "Au mai rămas {count} zile",
    other: "Au mai rămas {count} de zile",
  },
  deadlineTomorrow: "Mâine, {time}",
  hoursLeft: {
    one: "A mai rămas {count} oră",
    few: "Au mai rămas {count} ore",
    other: "Au mai rămas {count} de ore",
  },
  lastHour: "A rămas mai puțin de o oră",
  viewerStopped: "Fișierul nu a putut fi afișat",
  viewerStoppedHint:
    "Este posibil ca telefonul să nu aibă suficientă memorie. Fișierul nu s-a pierdut.",
  viewerFailedHint: "Partajați-l pentru a-l deschide în altă aplicație.",
  crashed: "A apărut o eroare",
  crashedHint: "Bifele sunt în siguranță. Nu s-au trimis detalii nicăieri.",
};
