import { LANGUAGE_NAMES } from "@bidcheck/catalogue";
import { languageSchema } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { useWords } from "@/hooks/useWords";
import { chooseLanguage } from "@/services/language";
import { Select } from "./Select";

export function LanguageSwitch(): ReactElement {
  const words = useWords();
  return (
    <Select
      bare
      className="shrink-0 text-muted"
      label={words.languageSwitch.title}
      value={words.language}
      options={languageSchema.options.map((code) => [
        code,
        LANGUAGE_NAMES[code],
      ])}
      onChange={chooseLanguage}
    />
  );
}
