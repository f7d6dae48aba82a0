import { useStore } from "zustand";
import { type Deletion, deletions, keyOf } from "@/services/deletion/pending";
import type { Target } from "@/services/deletion/targets";

export function useDeletion(target: Target): Deletion | undefined {
  return useStore(deletions, (all) => all[keyOf(target)]);
}
