/** The backend, without a closing slash. The fallback reaches `npm start` from the simulator. */
export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_API_URL || "http://127.0.0.1:8787"
).replace(/\/+$/, "");
