import type { Topic } from "../words";

export const support: Topic<"support"> = {
  title: "Подршка",
  noCode: "Код није стигао ни после неколико минута?",
  missingOrder: "Поручили сте проверу, а не видите је?",
  providedBy: "Услугу Bid Checker пружа {name}",
  writeTo: "Пишите на {address}",
  legalHeading: "Ко пружа ову услугу",
  addressCopied: "Апликација за пошту није пронађена, па је адреса копирана.",
};
