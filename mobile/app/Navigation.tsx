import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useState } from "react";
import type { Routes } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { useSession } from "@/hooks/useSession";
import { useWords } from "@/hooks/useWords";
import { navigationRef } from "@/lib/navigation";
import { ownFiles } from "@/services/offline/ownFiles";
import { CheckDetailScreen } from "./CheckDetailScreen";
import { ChecksScreen } from "./ChecksScreen";
import { ChooseCheckScreen } from "./ChooseCheckScreen";
import { CodeEntryScreen } from "./CodeEntryScreen";
import { DeleteDataScreen } from "./DeleteDataScreen";
import { DevicesScreen } from "./DevicesScreen";
import { DocumentPageScreen } from "./DocumentPageScreen";
import { FindingScreen } from "./FindingScreen";
import { LegalScreen } from "./LegalScreen";
import { linking, openedPublicly } from "./linking";
import { ReportPdfScreen } from "./ReportPdfScreen";
import { ReportScreen } from "./ReportScreen";
import { SentFileScreen } from "./SentFileScreen";
import { SettingsScreen } from "./SettingsScreen";
import { SignInScreen } from "./SignInScreen";
import { UploadScreen } from "./UploadScreen";
import { useOpenedLink } from "./useOpenedLink";

const Stack = createNativeStackNavigator<Routes>();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.canvas,
    text: colors.ink,
    border: colors.hairline,
  },
};

export function Navigation(): ReactElement {
  const words = useWords();
  const { phase, code } = useSession();
  const signedIn = phase === "signedIn";

  const [initialState] = useState((): InitialState | undefined => {
    if (signedIn) return undefined;
    const names = code ? ["SignIn", "CodeEntry"] : ["SignIn"];
    return openedPublicly() ?? { routes: names.map((name) => ({ name })) };
  });

  useOpenedLink(signedIn);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      // Not before the first screen shows, which needs the line for itself.
      onReady={ownFiles.store}
      linking={linking}
      initialState={initialState}
      // Titles end up in the browser's history, so they say nothing of the tender.
      documentTitle={{ formatter: () => words.common.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {signedIn ? (
          <>
            <Stack.Screen name="Checks" component={ChecksScreen} />
            <Stack.Screen name="CheckDetail" component={CheckDetailScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Finding" component={FindingScreen} />
            <Stack.Screen name="DocumentPage" component={DocumentPageScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Upload" component={UploadScreen} />
            <Stack.Screen name="SentFile" component={SentFileScreen} />
            <Stack.Screen name="ReportPdf" component={ReportPdfScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
            <Stack.Screen name="ChooseCheck" component={ChooseCheckScreen} />
            <Stack.Screen name="DeleteCheck" component={DeleteDataScreen} />
            <Stack.Screen name="Devices" component={DevicesScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </>
        )}
        {/* The key closes it when the session begins or ends. */}
        <Stack.Screen
          name="Legal"
          component={LegalScreen}
          navigationKey={phase}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
