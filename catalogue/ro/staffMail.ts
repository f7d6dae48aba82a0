import type { Topic } from "../words";

export const staffMail: Topic<"staffMail"> = {
  documentsArrived: "Comanda {orderRef}: documentele solicitate au sosit",
  fileDeleted: "Comanda {orderRef}: ofertantul a șters un fișier",
  seeDesk: "Găsiți detaliile în biroul verificatorului.",
};
