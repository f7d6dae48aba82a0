import type { Translation } from "../compile";
import type * as en from "../en/correction";

export const correction: Translation<typeof en.correction> = {
  corrected: "Исправка стручњака: {when}",
  arrived: "Стручњак је исправио овај извештај",
  show: "Прикажи",
  readAll: "Прочитај целу напомену",
  readLess: "Прикажи мање",
  withdrawn: "Повукао стручњак",
  withdrawnHint: "Овај налаз више не важи. Прекините рад на њему.",
  allWithdrawn: "Прикажи све ({count})",
  changedHint: "Стручњак је изменио овај налаз након објављивања извештаја.",
  newHint: "Стручњак је додао овај налаз након објављивања извештаја.",
  ticksDropped: {
    one: "{count} ваша ознака није сачувана, јер је стручњак изменио или повукао оно што сте означили.",
    few: "{count} ваше ознаке нису сачуване, јер је стручњак изменио или повукао оно што сте означили.",
    other:
      "{count} ваших ознака није сачувано, јер је стручњак изменио или повукао оно што сте означили.",
  },
};
