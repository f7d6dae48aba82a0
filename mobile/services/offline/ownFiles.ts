/** The app's own files, without which it would not open offline. */
export interface OwnFiles {
  areStored(): Promise<boolean>;
  /** Never rejects: ask `areStored` how it went. */
  store(): Promise<void>;
  /** A browser that is short of room would otherwise drop them, and all that is saved beside them. */
  askToKeepStorage(): void;
}

/** They were installed with the app. */
export const ownFiles: OwnFiles = {
  areStored: async () => true,
  async store() {},
  askToKeepStorage() {},
};
