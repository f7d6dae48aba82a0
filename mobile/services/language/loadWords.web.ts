import type { Words } from "@bidcheck/catalogue";
import { english } from "@bidcheck/catalogue/en";
import type { Language } from "@bidcheck/contract";

/** Each translation is a file of its own. English is built in, for when that cannot be fetched. */
export async function loadWords(language: Language): Promise<Words> {
  if (language === "en") return english;
  if (language === "ro")
    return (await import("@bidcheck/catalogue/ro")).romanian;
  const serbian = await import("@bidcheck/catalogue/sr");
  return language === "sr-Latn"
    ? serbian.serbianLatin
    : serbian.serbianCyrillic;
}
