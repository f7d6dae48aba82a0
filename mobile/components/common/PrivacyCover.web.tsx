/** A browser pictures a tab before the page hears that it is hidden. */
export function PrivacyCover(): null {
  return null;
}
