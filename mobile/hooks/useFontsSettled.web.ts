import Feather from "@expo/vector-icons/Feather";
import cyrillicExtended from "@fontsource-variable/inter/files/inter-cyrillic-ext-wght-normal.woff2";
import cyrillic from "@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2";
import signs from "@fontsource-variable/inter/files/inter-extra-wght-normal.woff2";
import greek from "@fontsource-variable/inter/files/inter-greek-wght-normal.woff2";
import latinExtended from "@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2";
import latin from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import { useEffect, useState } from "react";

const LONGEST_WAIT_MS = 12_000;

// The package's own style sheet is of no use here: Expo does not export the files that CSS names.
function addInter(url: string, unicodeRange: string): FontFace {
  const face = new FontFace("Inter", `url("${url}")`, {
    unicodeRange,
    weight: "100 900",
    display: "swap",
  });
  document.fonts.add(face);
  return face;
}

// The browser fetches one of these when it first meets a character in its range.
addInter(signs, "U+2015-2017, U+2030-209F, U+2100-2115, U+2126-2BFF");
addInter(greek, "U+370-3FF");
addInter(cyrillicExtended, "U+460-52F");

/** Fetched at launch, since a bid may be in any of our languages and be opened offline. Later ranges win. */
const OUR_LETTERS = [
  addInter(cyrillic, "U+400-45F, U+490-491, U+2116"),
  addInter(latinExtended, "U+100-36F, U+1E00-1EFF, U+20A0-20BF"),
  addInter(latin, "U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122-2212"),
];

export function useFontsSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const settle = (): void => setSettled(true);
    const loads = OUR_LETTERS.map((face) => face.load());
    void Promise.allSettled([...loads, Feather.loadFont()]).then(settle);
    const timer = setTimeout(settle, LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
