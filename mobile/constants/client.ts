/** The iPhone app or the web version, as sentences and ticks name them. */
export const CLIENT = process.env.EXPO_OS === "web" ? "web" : "app";
