import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/common/Text";
import { Backdrop } from "@/components/sign-in/Backdrop";
import { EmailForm } from "@/components/sign-in/EmailForm";
import { FarewellBanner } from "@/components/sign-in/FarewellBanner";
import { Welcome } from "@/components/sign-in/Welcome";
import type { ScreenProps } from "@/constants/routes";
import { strings } from "@/constants/strings";
import { useSession } from "@/hooks/useSession";

export function SignInScreen({
  navigation,
}: ScreenProps<"SignIn">): ReactElement {
  const { email, farewell } = useSession();
  return (
    <Backdrop keyboardGap={220}>
      <View className="grow justify-center gap-4 pb-8">
        <Welcome />
        {farewell && <FarewellBanner farewell={farewell} />}
        <EmailForm
          initialEmail={email}
          onCodeAwaited={() => navigation.navigate("CodeEntry")}
        />
      </View>
      <Text variant="caption" tone="muted" className="px-4 text-center">
        {strings.common.disclaimer}
      </Text>
    </Backdrop>
  );
}
