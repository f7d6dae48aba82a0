import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { Backdrop } from "@/components/sign-in/Backdrop";
import { CodeForm } from "@/components/sign-in/CodeForm";
import { SessionEndBanner } from "@/components/sign-in/SessionEndBanner";
import { SupportLine } from "@/components/support/SupportLine";
import type { ScreenProps } from "@/constants/routes";
import { useSession } from "@/hooks/useSession";
import { useWords } from "@/hooks/useWords";
import { abandonCode } from "@/services/session";

export function CodeEntryScreen({
  navigation,
}: ScreenProps<"CodeEntry">): ReactElement | null {
  const { signIn: text, common, support } = useWords();
  const { phase, email, code, ended } = useSession();
  const discardsWork = ended?.reason === "expiry" && ended.email !== email;
  const back = (): void => navigation.popTo("SignIn");

  // The browser's Forward can lead here when no code was asked for.
  useEffect(() => {
    if (phase === "signedOut" && !code) navigation.popTo("SignIn");
  }, [phase, code, navigation]);

  // However the user leaves: a button, the swipe or the browser's Back.
  useEffect(
    () => navigation.addListener("beforeRemove", () => void abandonCode()),
    [navigation],
  );

  if (!code) return null;
  return (
    <Backdrop keyboardGap={160}>
      <IconButton icon="arrow-left" label={common.back} onPress={back} />
      <View className="items-center gap-1 pt-2">
        <Text
          variant="display"
          level={1}
          maxFontSizeMultiplier={2}
          className="mb-1 max-w-full text-center"
        >
          {text.codeTitle}
        </Text>
        <Text tone="muted" className="text-center">
          {text.codeSentTo}
        </Text>
        <Text variant="label" className="max-w-full text-center">
          {email}
        </Text>
        <Button variant="quiet" label={text.changeEmail} onPress={back} />
      </View>
      {discardsWork && <SessionEndBanner />}
      <CodeForm email={email} code={code} />
      <SupportLine question={support.noCode} />
    </Backdrop>
  );
}
