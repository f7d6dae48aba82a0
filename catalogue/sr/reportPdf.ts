import type { Translation } from "../compile";
import type * as en from "../en/reportPdf";

export const reportPdf: Translation<typeof en.reportPdf> = {
  title: "PDF извештај",
  download: "Преузми PDF",
  fileName: "Провера понуде {tenderRef}",
  downloading: "Преузимање PDF извештаја",
  share: "Подели",
  shareFailed: "Дељење PDF извештаја није успело. Покушајте поново.",
  savedCopy: "Приказана је сачувана копија",
  checking: "Тражимо новију копију",
  outdated: "Ова копија је застарела",
  replacing: "Ова копија је застарела. Преузима се нова",
  lags: {
    revision: "Стручњак је исправио извештај након што је копија сачувана.",
    deadline: "Рок је промењен након што је копија сачувана.",
    ticks: "Не садржи најновије измене ознака.",
    details: "Провера је измењена након што је копија сачувана.",
    language: "Сачувана је на другом језику или писму.",
  },
  update: "Ажурирај",
  shareOutdated: "Подели застарелу копију",
  noViewer: "PDF је сачуван на овом уређају",
  noViewerHint:
    "Овај прегледач не може да га прикаже овде. Отворите га помоћу опције „Подели“.",
  noReport: "За ову проверу нема извештаја.",
};
