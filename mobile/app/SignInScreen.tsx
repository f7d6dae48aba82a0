import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Mark } from "@/components/common/Mark";
import { Caption, Text } from "@/components/common/Text";
import { LanguageSwitch } from "@/components/language/LanguageSwitch";
import { Backdrop } from "@/components/sign-in/Backdrop";
import { EmailForm } from "@/components/sign-in/EmailForm";
import { SessionEndBanner } from "@/components/sign-in/SessionEndBanner";
import type { ScreenProps } from "@/constants/routes";
import { useSession } from "@/hooks/useSession";
import { useWords } from "@/hooks/useWords";

function Welcome(): ReactElement {
  const words = useWords();
  return (
    <View className="items-center gap-2 pt-6 pb-4">
      <Mark />
      <Text
        variant="display"
        level={1}
        maxFontSizeMultiplier={2}
        className="max-w-full text-center"
      >
        {words.common.appName}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {words.signIn.tagline}
      </Text>
    </View>
  );
}

export function SignInScreen({
  navigation,
}: ScreenProps<"SignIn">): ReactElement {
  const words = useWords();
  const { email } = useSession();
  return (
    <Backdrop keyboardGap={220}>
      {/* Not centred: the field would move under the finger as messages come and go. */}
      <View className="grow gap-4 pb-4">
        <View className="-mr-2 -mb-4 items-end">
          <LanguageSwitch as="button" />
        </View>
        <Welcome />
        <SessionEndBanner />
        <EmailForm
          initialEmail={email}
          onCodeExpected={() => navigation.navigate("CodeEntry")}
        />
      </View>
      <View>
        <Caption className="px-4 text-center">{words.terms.disclaimer}</Caption>
        <View className="flex-row flex-wrap justify-center">
          {(["terms", "privacy"] as const).map((topic) => (
            <Button
              key={topic}
              variant="quiet"
              label={words.legal[topic].title}
              onPress={() => navigation.navigate("Legal", { topic })}
            />
          ))}
        </View>
      </View>
    </Backdrop>
  );
}
