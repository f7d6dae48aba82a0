import type { Topic } from "../words";

export const languageSwitch: Topic<"languageSwitch"> = {
  title: "Limba",
  choose: "Limba: {name}",
  ofDevice: "Limba dispozitivului",
  notLoaded:
    "Limba nu a putut fi încărcată. Verificați conexiunea și reîncercați.",
};
