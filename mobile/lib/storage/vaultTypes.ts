/** Where the session is kept: the Keychain, or the browser's storage, which tabs share. */
export interface Vault {
  /** Rejects while the Keychain is locked. */
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
  /** Calls back when another browser tab changes the value. */
  watch(listener: () => void): void;
  /** Runs the task while no other browser tab runs one. */
  exclusively<T>(task: () => Promise<T>): Promise<T>;
}
