import Feather from "@expo/vector-icons/Feather";
// By path: the package's index would bundle all eighteen styles.
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Feather.font,
};

/** True once the fonts have loaded or failed to. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
