import type { Translation } from "../compile";
import type * as en from "../en/languageSwitch";

export const languageSwitch: Translation<typeof en.languageSwitch> = {
  title: "Limba",
  choose: "Limba: {name}",
  ofDevice: "Limba dispozitivului",
  notLoaded:
    "Limba nu a putut fi încărcată. Verificați conexiunea și reîncercați.",
};
