export const accountKeys = {
  me: ["me"] as const,
  holdings: ["holdings"] as const,
  service: ["service"] as const,
};
