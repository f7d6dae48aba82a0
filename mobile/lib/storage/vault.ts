import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { Vault } from "./vaultTypes";

const KEY = "session";
// The Keychain outlives an uninstall and this mark does not: a value without it is a leftover.
const MARK = "session-is-ours";
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const vault: Vault = {
  async read() {
    const [value, ours] = await Promise.all([
      SecureStore.getItemAsync(KEY, OPTIONS),
      AsyncStorage.getItem(MARK),
    ]);
    if (ours || value === null) return value;
    await SecureStore.deleteItemAsync(KEY, OPTIONS);
    return null;
  },
  async write(value) {
    await SecureStore.setItemAsync(KEY, value, OPTIONS);
    await AsyncStorage.setItem(MARK, "1");
  },
  async clear() {
    // Either removal alone ends the session, so neither waits on the other's success.
    await Promise.all([
      AsyncStorage.removeItem(MARK),
      SecureStore.deleteItemAsync(KEY, OPTIONS),
    ]);
  },
  watch() {},
  exclusively: (task) => task(),
};
