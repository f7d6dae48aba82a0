import type { Translation } from "../compile";
import type * as en from "../en/notifications";

export const notifications: Translation<typeof en.notifications> = {
  title: "Обавештења",
  hint: "Извештаји, захтеви за документе, рокови и повраћај новца. Важи и за имејлове.",
  denied: "Обавештења су искључена",
  deniedHint:
    "Овај телефон вас неће обавестити када извештај буде спреман или затребају документи. Повуците надоле да видите најновији статус.",
  deniedRow: "Искључена у системским подешавањима",
  deniedRowHint:
    "Овај телефон не приказује обавештења. Додирните да их дозволите.",
  dismiss: "Одбаци обавештење",
  dismissAll: "Одбаци све",
  waiting: "Још {count} на чекању",
  openSettings: "Отвори системска подешавања",
  browserSettings:
    "Отворите подешавања овог сајта преко иконе поред адресе и тамо дајте дозволу.",
};
