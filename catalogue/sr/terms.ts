import type { Topic } from "../words";

export const terms: Topic<"terms"> = {
  disclaimer:
    "Bid Checker вам помаже да проверите понуду и не представља правни савет. Ви одлучујете шта ћете поднети.",
  categories: {
    rejection_risk: {
      name: "Ризици од одбијања",
      nameOfOne: "Ризик од одбијања",
    },
    to_check: { name: "За проверу", nameOfOne: "За проверу" },
    in_order: { name: "У реду", nameOfOne: "У реду" },
  },
  marks: { new: "Ново", changed: "Измењено" },
  fixed: "Отклоњено",
  recommendation: "Препорука",
  authority: "Наручилац",
  tenderRef: "Референтни број набавке",
  quoteNotChecked: "Цитат није било могуће проверити у овој датотеци.",
  citations: {
    requirement: "Конкурсна документација захтева",
    own: "У вашој понуди пише",
    also: "Исто важи и овде",
  },
  markedByReviewer: "Означио стручњак",
  summary: "Закључак стручњака",
  removedFile: "Датотеку је уклонио пружалац услуге",
  countries: { RO: "Румунија", RS: "Србија" },
  tenderTime: {
    RO: "{when} по времену у Румунији",
    RS: "{when} по времену у Србији",
  },
  news: {
    report_ready: "Ваш извештај је спреман.",
    documents_needed: "За вашу проверу су потребни документи.",
    refunded: "Новац за вашу поруџбину је враћен.",
    report_corrected: "Ваш извештај је исправљен.",
    deadline_changed: "Рок за подношење понуда је промењен.",
    deadline_near: "Рок се ближи, а у вашој провери још има нерешених ставки.",
  },
  dates: {
    day: "d.\u00a0MMM",
    dayInYear: "d. MMM yyyy.",
    weekday: "EEE, d.\u00a0LLL",
    weekdayInYear: "EEE, d. LLL yyyy.",
  },
};
