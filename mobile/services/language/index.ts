import { matchLanguage } from "@bidcheck/catalogue";
import { type Language, languageSchema } from "@bidcheck/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { createStore } from "zustand/vanilla";
import { withRoom } from "@/lib/storage/localStore";
import { wordsStore } from "@/lib/wordsStore";
import { hideToast, showToast } from "@/services/toast";
import { loadWords } from "./loadWords";

// A setting of the device and not of whoever is signed in, so no wipe takes it.
const KEY = "language";
const LONGEST_WAIT_MS = 3_000;

interface LanguageState {
  /** None while the app follows the device. */
  choice?: Language;
  /** The language that is meant could not be fetched, and English stands in. */
  standingIn?: boolean;
}

export const languageStore = createStore<LanguageState>(() => ({}));

function deviceLanguage(): Language {
  const tags = getLocales().map(({ languageTag }) => languageTag);
  return matchLanguage(tags) ?? "en";
}

let latest: Language | undefined;

/** False if a later choice overtook this one. */
async function speak(choice?: Language): Promise<boolean> {
  latest = choice;
  const words = await loadWords(choice ?? deviceLanguage());
  if (latest !== choice) return false;
  wordsStore.setState(words, true);
  if (Platform.OS === "web") document.documentElement.lang = words.language;
  hideToast();
  languageStore.setState({ choice }, true);
  return true;
}

/** Rejects if the translation hangs. It is still taken up if it arrives after all. */
function inTime(speaking: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, LONGEST_WAIT_MS);
    void speaking.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** At launch. Never rejects. */
export async function restoreLanguage(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  await inTime(speak(languageSchema.safeParse(stored).data)).catch(() =>
    languageStore.setState({ standingIn: true }),
  );
}

async function speakFromNowOn(choice?: Language): Promise<void> {
  if (!(await speak(choice))) return;
  // On a full disk the choice still holds until the app is closed.
  await withRoom(() =>
    choice ? AsyncStorage.setItem(KEY, choice) : AsyncStorage.removeItem(KEY),
  ).catch(() => {});
}

/** Without a choice, the app follows the device again. */
export async function chooseLanguage(choice?: Language): Promise<void> {
  await inTime(speakFromNowOn(choice)).catch(() => {
    if (latest === choice) showToast((words) => words.languageSwitch.notLoaded);
  });
}
