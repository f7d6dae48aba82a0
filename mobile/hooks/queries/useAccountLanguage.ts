import type { Language, Me } from "@bidcheck/contract";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { accountApi } from "@/api/endpoints/account";
import { accountKeys } from "@/constants/queryKeys/accountKeys";
import { useWords } from "@/hooks/useWords";
import { languageStore } from "@/services/language";
import { queryClient } from "@/services/queryClient";
import { useMe } from "./useAccount";

/** Keeps mail and push in the language of the device that was used last. */
export function useAccountLanguage(): void {
  const { language } = useWords();
  const { standingIn } = useStore(languageStore);
  const { data: me, dataUpdatedAt } = useMe();
  const { mutate } = useMutation({
    mutationFn: (chosen: Language) => accountApi.change({ language: chosen }),
    // In order, so that the last choice is the one that stays.
    scope: { id: "language" },
    onSuccess: (_, chosen) =>
      queryClient.setQueryData<Me>(
        accountKeys.me,
        (known) => known && { ...known, language: chosen },
      ),
  });
  const behind = !standingIn && me !== undefined && me.language !== language;
  // biome-ignore lint/correctness/useExhaustiveDependencies: a failed try is repeated with each reading of the account
  useEffect(() => {
    if (behind) mutate(language);
  }, [behind, language, dataUpdatedAt, mutate]);
}
