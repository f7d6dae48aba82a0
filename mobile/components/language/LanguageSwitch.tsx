import { LANGUAGE_NAMES } from "@bidcheck/catalogue";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/common/Button";
import { Row } from "@/components/common/Row";
import { useWords } from "@/hooks/useWords";
import { LanguageSheet } from "./LanguageSheet";

export function LanguageSwitch({ as }: { as: "row" | "button" }): ReactElement {
  const { language, languageSwitch: text } = useWords();
  const name = LANGUAGE_NAMES[language];
  const [open, setOpen] = useState(false);
  const show = (): void => setOpen(true);
  return (
    <>
      {as === "row" ? (
        <Row icon="globe" label={text.title} hint={name} onPress={show} />
      ) : (
        <Button
          variant="quiet"
          icon="globe"
          label={name}
          spokenLabel={text.choose({ name })}
          onPress={show}
        />
      )}
      <LanguageSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
