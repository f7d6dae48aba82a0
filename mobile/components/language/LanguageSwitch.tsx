import { LANGUAGE_NAMES } from "@bidcheck/catalogue";
import { type Language, languageSchema } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { colors } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { chooseLanguage, languageStore } from "@/services/language";
import { haptics } from "@/utils/haptics";
import { pressOnSpace } from "@/utils/pressOnSpace";
import { spoken } from "@/utils/spokenStates";

interface OptionProps {
  /** None for the device's own. */
  language?: Language;
  onChosen: () => void;
}

function Option({ language, onChosen }: OptionProps): ReactElement {
  const words = useWords();
  const checked = useStore(languageStore, ({ choice }) => choice === language);
  const choose = (): void => {
    haptics.press();
    onChosen();
    void chooseLanguage(language);
  };
  return (
    <Tappable
      {...spoken.radio(checked)}
      // So that a screen reader says each name in its own language.
      accessibilityLanguage={language}
      {...{ lang: language }}
      onPress={choose}
      {...pressOnSpace(choose)}
      className={`min-h-14 flex-row items-center gap-3 rounded-2xl border px-4 py-2 active:opacity-60 ${checked ? "border-accent bg-accent/5" : "border-hairline"}`}
    >
      <Text variant="label" className="flex-1">
        {language ? LANGUAGE_NAMES[language] : words.languageSwitch.ofDevice}
      </Text>
      {checked && <Icon name="check" color={colors.accent} />}
    </Tappable>
  );
}

export function LanguageSwitch({ as }: { as: "row" | "button" }): ReactElement {
  const { language, languageSwitch: text } = useWords();
  const name = LANGUAGE_NAMES[language];
  const [open, setOpen] = useState(false);
  const show = (): void => setOpen(true);
  const close = (): void => setOpen(false);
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
      <Sheet visible={open} title={text.title} onClose={close}>
        <View role="radiogroup" aria-label={text.title} className="gap-2">
          <Option onChosen={close} />
          {languageSchema.options.map((one) => (
            <Option key={one} language={one} onChosen={close} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
