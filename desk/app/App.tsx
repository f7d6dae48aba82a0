import { QueryClientProvider } from "@tanstack/react-query";
import { RouterProvider } from "@tanstack/react-router";
import { type ReactElement, useEffect } from "react";
import { I18nProvider } from "react-aria-components";
import { useStore } from "zustand";
import { useWords } from "@/hooks/useWords";
import { session } from "@/lib/session";
import { queryClient } from "@/services/queryClient";
import { router } from "./router";
import { SignInScreen } from "./SignInScreen";

export function App(): ReactElement {
  const { language, desk, common } = useWords();
  const { tokens } = useStore(session);
  // Never a tender's title, which the browser's history would keep.
  const title = `${desk.title} · ${common.appName}`;
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = title;
  }, [language, title]);

  return (
    <I18nProvider locale={language}>
      <QueryClientProvider client={queryClient}>
        {tokens ? <RouterProvider router={router} /> : <SignInScreen />}
      </QueryClientProvider>
    </I18nProvider>
  );
}
