/** Only the web version is opened by a link. */
export function useOpenedLink(_signedIn: boolean): void {}
