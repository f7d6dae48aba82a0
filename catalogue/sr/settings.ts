import { RETENTION_DAYS } from "@bidcheck/contract";
import type { Translation } from "../compile";
import type * as en from "../en/settings";

export const settings: Translation<typeof en.settings> = {
  title: "Подешавања",
  account: "Налог",
  signedInAs: "Пријављени сте као",
  signOut: "Одјави се",
  signOutTitle: "Желите да се одјавите?",
  signOutHint:
    "Извештаји и датотеке сачувани на овом уређају биће уклоњени. Ваше провере остају, а новим кодом се поново пријављујете.",
  unsentTicks: {
    one: "{count} ознака још није послата",
    few: "{count} ознаке још нису послате",
    other: "{count} ознака још није послато",
  },
  unsentTicksHint:
    "Непослате ознаке се губе при одјави. Прво се повежите на интернет и биће послате.",
  unsentFiles: {
    one: "{count} датотека још није послата",
    few: "{count} датотеке још нису послате",
    other: "{count} датотека још није послато",
  },
  unsentFilesHint:
    "Непослате датотеке се одбацују при одјави и стручњак их неће добити. Прво их пошаљите из њихове провере.",
  signOutAnyway: "Ипак се одјави",
  staySignedIn: "Не одјављуј ме",

  pushUnconfirmed: "Још није потврђено. И даље тражимо одговор од сервера.",
  pushNotChanged:
    "Подешавање обавештења није промењено. Проверите везу и покушајте поново.",

  yourData: "Ваши подаци",
  retention: `Датотеке се чувају ${RETENTION_DAYS} дана`,
  retentionHint: `Документи се чувају шифровани и бришу се ${RETENTION_DAYS} дана после отпремања, или раније на ваш захтев.`,
  retentionHintIn: `Документи се чувају шифровани {country} (ЕУ) и бришу се ${RETENTION_DAYS} дана после отпремања, или раније на ваш захтев.`,
  // With their prepositions, which differ, and in the locative.
  euCountries: {
    AT: "у Аустрији",
    BE: "у Белгији",
    BG: "у Бугарској",
    CY: "на Кипру",
    CZ: "у Чешкој",
    DE: "у Немачкој",
    DK: "у Данској",
    EE: "у Естонији",
    ES: "у Шпанији",
    FI: "у Финској",
    FR: "у Француској",
    GR: "у Грчкој",
    HR: "у Хрватској",
    HU: "у Мађарској",
    IE: "у Ирској",
    IT: "у Италији",
    LT: "у Литванији",
    LU: "у Луксембургу",
    LV: "у Летонији",
    MT: "на Малти",
    NL: "у Холандији",
    PL: "у Пољској",
    PT: "у Португалији",
    RO: "у Румунији",
    SE: "у Шведској",
    SI: "у Словенији",
    SK: "у Словачкој",
  },
  deleteCheck: "Обриши једну проверу",
  deleteCheckHint: "Са њеним извештајем, датотекама и ознакама",
  deleteData: "Обриши моје податке",
  deleteDataHint: "Провере, извештаји, датотеке и ознаке",

  about: "О апликацији",
  version: "Bid Checker {version}",
};
