import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { CrashGuard } from "@/components/common/CrashGuard";
import { PrivacyCover } from "@/components/common/PrivacyCover";
import { TapCover } from "@/components/common/TapCover";
import { Toast } from "@/components/common/Toast";
import { DeletionNews } from "@/components/deletion/DeletionNews";
import { NotificationBanners } from "@/components/notifications/NotificationBanners";
import { LockedNotice } from "@/components/sign-in/LockedNotice";
import { useFontsSettled } from "@/hooks/useFontsSettled";
import { useSession } from "@/hooks/useSession";
import { KeyboardProvider } from "@/lib/keyboard";
import { queryClient } from "@/services/queryClient";
import { Navigation } from "./Navigation";

/** The splash stays until the session and its cache are read, so the first screen is the right one. */
export function App(): ReactElement | null {
  const fontsSettled = useFontsSettled();
  const { phase } = useSession();
  const ready = phase !== "starting" && fontsSettled;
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
            <TapCover />
            <PrivacyCover />
          </View>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
