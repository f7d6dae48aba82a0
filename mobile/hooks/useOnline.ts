import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { isOnline } from "@/services/signals";

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
