import { focusManager, onlineManager } from "@tanstack/react-query";
import * as Network from "expo-network";
import { AppState } from "react-native";

function report({ isConnected }: Network.NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

function askNetwork(): void {
  Network.getNetworkStateAsync().then(report, () => report({}));
}

/** Feeds the phone's network and foreground state to the query cache and to `signals`. */
export function watchDevice(): void {
  askNetwork();
  Network.addNetworkStateListener(report);
  AppState.addEventListener("change", (state) => {
    // A suspended app hears of no network change.
    if (state === "active") askNetwork();
    focusManager.setFocused(state === "active");
  });
}
