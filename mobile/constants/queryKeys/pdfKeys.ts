import { checkKeys } from "./checkKeys";

export const pdfKeys = {
  saved: (checkId: string) => [...checkKeys.of(checkId), "pdf", "saved"],
  fresh: (checkId: string) => [...checkKeys.of(checkId), "pdf", "fresh"],
};
