import type { Topic } from "../words";

export const common: Topic<"common"> = {
  appName: "Bid Checker",
  back: "Назад",
  close: "Затвори",
  cancel: "Откажи",
  retry: "Покушај поново",
  show: "Прикажи",
  loading: "Учитавање",
  expanded: "Проширено",
  updating: "Ажурирање…",
  noConnection: "Нема везе са интернетом",
  loadFailed: "Учитавање није успело, покушајте поново",
  loadFailedHint:
    "Грешка је на нашој страни. Покушајте поново за који тренутак.",
  offlineHint: "Учитаће се чим поново будете на мрежи.",
  appOutdated: "Апликацију треба ажурирати",
  appOutdatedHint: {
    web: "Поново учитајте страницу да бисте добили најновију верзију. Ваше ознаке остају сачуване.",
    app: "Инсталирајте најновију верзију из продавнице App Store. Ваше ознаке остају сачуване.",
  },
  lastUpdated: "Последње ажурирање: {when}",
  deadlinePassed: "Рок је истекао",
  dueToday: "Рок истиче данас",
  daysLeft: {
    one: "Још {count} дан",
    few: "Још {count} дана",
    other: "Још {count} дана",
  },
  timeIn: "{when} ({country})",
  deadlineToday: "Данас, {time}",
  deadlineTomorrow: "Сутра, {time}",
  hoursLeft: {
    one: "Још {count} сат",
    few: "Још {count} сата",
    other: "Још {count} сати",
  },
  lastHour: "Остало је мање од сат времена",
  viewerStopped: "Датотеку није могуће приказати",
  viewerStoppedHint:
    "Телефон можда нема довољно меморије. Датотека није изгубљена.",
  viewerFailedHint: "Поделите је да бисте је отворили у другој апликацији.",
  crashed: "Дошло је до грешке",
  crashedHint: "Ваше ознаке су сачуване. Никакви подаци о грешци нису послати.",
};
