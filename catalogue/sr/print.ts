import type { Topic } from "../words";

export const print: Topic<"print"> = {
  documentTitle: "Извештај о провери понуде: {tenderRef}",
  brand: "BID CHECKER  ·  ИЗВЕШТАЈ О УСКЛАЂЕНОСТИ",
  draftBrand: "BID CHECKER  ·  НАЦРТ, НИЈЕ ОБЈАВЉЕН",
  deadline: "Рок за подношење понуда",
  order: "Поруџбина",
  provider: "Пружалац услуге",
  reviewer: "Стручњак",
  support: "Адреса за питања",
  published: "Извештај објављен",
  made: "PDF направљен",
  fullTime: "EEEE, d. LLLL yyyy. 'у' HH:mm",
  corrected: "Исправљено: {when}",
  meanings: {
    rejection_risk: "Због ових налаза понуда може бити одбијена.",
    to_check: "Прегледајте ове налазе пре подношења понуде.",
    in_order: "Проверено, нема шта да се отклања.",
  },
  none: "Нема налаза.",
  fixedCount: {
    one: "{count} отклоњен",
    few: "{count} отклоњена",
    other: "{count} отклоњених",
  },
  onPage: "{document}  ·  страна {page}",
  inCell: "{document}  ·  лист {sheet}, ћелија {cell}",
  withoutPage: "{document}  ·  без стране",
  noQuote: "Нема дела текста који би се цитирао.",
  markedInApp:
    "Стручњак је означио место на наведеној страни. Отворите налаз у апликацији да бисте га видели.",
  files: "Датотеке у овој провери",
  filesHint: "Датотеке које је провера садржала када је извештај писан.",
  roles: { bid: "Ваша понуда", tender: "Конкурсна документација" },
  withdrawn: "Налази које је стручњак повукао",
  withdrawnHint: "Ови налази више не важе. Прекините рад на њима.",
};
