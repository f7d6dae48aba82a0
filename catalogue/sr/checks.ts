import type { Translation } from "../compile";
import type * as en from "../en/checks";

export const checks: Translation<typeof en.checks> = {
  title: "Ваше провере",
  settings: "Подешавања",
  changed: "Листа провера је промењена",
  emptyTitle: "За ову имејл адресу још нема провера.",
  emptyHint: "Овде се приказују провере које поручите на сајту.",
  emptyAddress: "Пријављени сте као {email}",
  status: {
    waiting_for_documents: "Чекају се документи",
    being_checked: "Провера у току",
    report_ready: "Извештај је спреман",
    refunded: "Новац враћен",
  },
  order: "Поруџбина {orderRef}",
  openRisks: {
    one: "{count} неотклоњен ризик од одбијања",
    few: "{count} неотклоњена ризика од одбијања",
    other: "{count} неотклоњених ризика од одбијања",
  },
  noOpenRisks: "Нема неотклоњених ризика од одбијања",

  uploadState: { sending: "Слање…", unfinished: "Отпремање није завршено" },
  search: "Претрага провера",
  searchHint: "Назив, наручилац, број",
  noMatch: "Ниједна провера не одговара претрази",
  noMatchHint: "Покушајте са мање речи или са делом броја.",
  past: "Истекао рок или враћен новац ({count})",

  detailTitle: "Провера",
  partlyLoaded: "Захтеви, датотеке и историја статуса још нису учитани.",
  previousDeadline: "Рок је промењен. Претходни рок: {when}.",
  timeline: "Статус",
  stepAhead: "Предстоји",

  requests: "Тражени документи",
  requestEnd: {
    fulfilled: "Захтев је испуњен",
    removed: "Датотека је уклоњена",
    closed: "Више није потребан",
  },
  lastTapMissing: "Датотеке су примљене, чека се ваша потврда",
  upload: "Отпреми",
  uploadFor: "Отпреми: {label}",
  unsent: {
    one: "{count} датотека још није послата",
    few: "{count} датотеке још нису послате",
    other: "{count} датотека још није послато",
  },
  nothingRequested: "Још ништа није затражено",
  nothingRequestedHint:
    "Ако стручњаку затреба неки документ, захтев ће се појавити овде.",

  beingChecked: "Провера ваше понуде је у току",
  estimate: "Очекивани завршетак: {when}, по вашем локалном времену",
  estimatePassed:
    "Траје дуже него што је процењено. Извештај ће се појавити овде чим буде спреман.",
  noEstimate: "Извештај ће се појавити овде чим буде спреман.",

  summary: "Извештај",
  openReport: "Отвори извештај",

  refunded: "Новац за ову поруџбину је враћен",
  refundedHint: "Провера је окончана и извештај за њу није доступан.",

  files: "Ваше датотеке",
  keptUntil: "{size} · Чува се до {date}",
  deleteFile: "Обриши датотеку",
  deleteNamed: "Обриши {name}",
  deleteFileTitle: "Обрисати ову датотеку?",
  deleteFileHint:
    "Брише се и за вас и за стручњака и не може се вратити. Делови цитирани у извештају остају у њему.",
  deleteFileEffect: {
    reopens:
      "Ово је једина датотека уз захтев, па ће се захтев поново отворити.",
    leavesNothing:
      "Ово је једина датотека уз захтев. Провера се наставља без ње, а другу не можете да пошаљете осим ако стручњак поново затражи документ.",
  },
  keepFile: "Задржи датотеку",
};
