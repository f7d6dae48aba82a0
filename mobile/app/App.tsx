import Feather from "@expo/vector-icons/Feather";
// By path: the package's index would bundle all eighteen styles.
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { CrashGuard } from "@/components/common/CrashGuard";
import { PrivacyCover } from "@/components/common/PrivacyCover";
import { Toast } from "@/components/common/Toast";
import { DeletionNews } from "@/components/deletion/DeletionNews";
import { NotificationBanners } from "@/components/notifications/NotificationBanners";
import { LockedNotice } from "@/components/sign-in/LockedNotice";
import { useLanguage } from "@/hooks/useLanguage";
import { useSession } from "@/hooks/useSession";
import { queryClient } from "@/services/queryClient";
import { Navigation } from "./Navigation";

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Feather.font,
};

/** The splash stays until the session and its cache are read, so the first screen is the right one. */
export function App(): ReactElement | null {
  useLanguage();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { phase } = useSession();
  const ready = phase !== "starting" && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* Preloading opens the keyboard for an instant, which can show at launch. */}
      <KeyboardProvider preload={false}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="dark" />
          <View className="flex-1 bg-canvas">
            <CrashGuard>
              <DeletionNews>
                {phase === "locked" ? <LockedNotice /> : <Navigation />}
              </DeletionNews>
            </CrashGuard>
            <NotificationBanners />
            <Toast />
            <PrivacyCover />
          </View>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
