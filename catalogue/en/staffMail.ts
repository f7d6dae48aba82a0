export const staffMail = {
  documentsArrived: "Order {orderRef}: the requested documents have arrived",
  fileDeleted: "Order {orderRef}: the bidder deleted a file",
  seeDesk: "The details are on the reviewer's desk.",
} as const;
