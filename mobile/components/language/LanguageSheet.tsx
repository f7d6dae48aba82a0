import { LANGUAGE_NAMES } from "@bidcheck/catalogue";
import { type Language, languageSchema } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/common/Icon";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { colors } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { chooseLanguage, languageStore } from "@/services/language";
import { haptics } from "@/utils/haptics";
import { pressOnSpace } from "@/utils/pressOnSpace";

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
    <Pressable
      role="radio"
      aria-checked={checked}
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
    </Pressable>
  );
}

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function LanguageSheet({ visible, onClose }: Props): ReactElement {
  const { title } = useWords().languageSwitch;
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} className="gap-2">
        <Option onChosen={onClose} />
        {languageSchema.options.map((language) => (
          <Option key={language} language={language} onChosen={onClose} />
        ))}
      </View>
    </Sheet>
  );
}
