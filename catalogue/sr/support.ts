import type { Translation } from "../compile";
import type * as en from "../en/support";

export const support: Translation<typeof en.support> = {
  title: "Подршка",
  noCode: "Код није стигао ни после неколико минута?",
  missingOrder: "Поручили сте проверу, а не видите је?",
  providedBy: "Услугу Bid Checker пружа {name}",
  writeTo: "Пишите на {address}",
  legalHeading: "Ко пружа ову услугу",
  addressCopied: "Апликација за пошту није пронађена, па је адреса копирана.",
};
