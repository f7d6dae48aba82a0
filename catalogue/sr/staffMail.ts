import type { Topic } from "../words";

export const staffMail: Topic<"staffMail"> = {
  documentsArrived: "Поруџбина {orderRef}: тражени документи су стигли",
  fileDeleted: "Поруџбина {orderRef}: понуђач је обрисао датотеку",
  seeDesk: "Детаљи су на радном столу за проверу понуда.",
};
