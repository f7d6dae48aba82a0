export const languageSwitch = {
  title: "Language",
  choose: "Language: {name}",
  ofDevice: "Same as this device",
  notLoaded:
    "That language could not be loaded. Check your connection and try again.",
} as const;
