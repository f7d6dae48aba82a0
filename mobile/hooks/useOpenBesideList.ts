import type { Finding } from "@bidcheck/contract";
import {
  StackActions,
  useIsFocused,
  useNavigation,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useWide } from "./useWide";

/** On a wide screen, leaves a finding's own screen for the report with that finding open. */
export function useOpenBesideList(checkId: string, finding?: Finding): void {
  const navigation = useNavigation();
  const wide = useWide();
  const focused = useIsFocused();
  const { category, number } = finding ?? {};
  useEffect(() => {
    if (!wide || !focused || !category) return;
    const tab = { screen: category, params: { finding: String(number) } };
    navigation.dispatch(StackActions.popTo("Report", { checkId, ...tab }));
  }, [wide, focused, navigation, checkId, category, number]);
}
