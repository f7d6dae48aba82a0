import { RETENTION_DAYS } from "@bidcheck/contract";
import type { Topic } from "../words";

export const settings: Topic<"settings"> = {
  title: "Setări",
  account: "Cont",
  signedInAs: "V-ați conectat cu adresa",
  signOut: "Deconectare",
  signOutTitle: "Vă deconectați?",
  signOutHint:
    "Rapoartele și fișierele salvate pe acest dispozitiv se șterg. Verificările rămân și vă puteți reconecta cu un cod nou.",
  unsentTicks: {
    one: "{count} bifă nu a fost încă trimisă",
    few: "{count} bife nu au fost încă trimise",
    other: "{count} de bife nu au fost încă trimise",
  },
  unsentTicksHint:
    "Bifele netrimise se pierd la deconectare. Conectați-vă mai întâi la internet și vor fi trimise.",
  unsentFiles: {
    one: "{count} fișier nu a fost încă trimis",
    few: "{count} fișiere nu au fost încă trimise",
    other: "{count} de fișiere nu au fost încă trimise",
  },
  unsentFilesHint:
    "Fișierele netrimise se pierd la deconectare, iar verificatorul nu le va primi. Trimiteți-le mai întâi din verificarea respectivă.",
  signOutAnyway: "Deconectați-vă oricum",
  staySignedIn: "Rămâneți în cont",

  pushUnconfirmed: "Încă neconfirmat. Întrebăm serverul în continuare.",
  pushNotChanged:
    "Setarea notificărilor nu s-a modificat. Verificați conexiunea și reîncercați.",

  yourData: "Datele dumneavoastră",
  retention: `Fișierele se păstrează ${RETENTION_DAYS} de zile`,
  retentionHint: `Documentele sunt stocate criptat și se șterg la ${RETENTION_DAYS} de zile de la încărcare sau, la cerere, mai devreme.`,
  retentionHintIn: `Documentele sunt stocate criptat în {country} (UE) și se șterg la ${RETENTION_DAYS} de zile de la încărcare sau, la cerere, mai devreme.`,
  euCountries: {
    AT: "Austria",
    BE: "Belgia",
    BG: "Bulgaria",
    CY: "Cipru",
    CZ: "Cehia",
    DE: "Germania",
    DK: "Danemarca",
    EE: "Estonia",
    ES: "Spania",
    FI: "Finlanda",
    FR: "Franța",
    GR: "Grecia",
    HR: "Croația",
    HU: "Ungaria",
    IE: "Irlanda",
    IT: "Italia",
    LT: "Lituania",
    LU: "Luxemburg",
    LV: "Letonia",
    MT: "Malta",
    NL: "Țările de Jos",
    PL: "Polonia",
    PT: "Portugalia",
    RO: "România",
    SE: "Suedia",
    SI: "Slovenia",
    SK: "Slovacia",
  },
  deleteCheck: "Ștergerea unei verificări",
  deleteCheckHint: "Cu raportul, fișierele și bifele ei",
  deleteData: "Ștergerea datelor mele",
  deleteDataHint: "Verificări, rapoarte, fișiere și bife",

  about: "Despre",
  version: "Bid Checker {version}",
};
