/** Runs an action for a key, by its `KeyboardEvent.key`, while its screen is the visible one. Only a browser has any. */
export function useShortcuts(
  _actions: Record<string, () => void>,
  _enabled?: boolean,
): void {}
