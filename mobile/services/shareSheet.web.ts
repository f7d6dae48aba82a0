import type { LocalData } from "./localData/types";

/** A browser is handed a blob, which is in no storage. */
export const sharedCopy: LocalData = { wipe() {} };
