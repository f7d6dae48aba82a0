export const pushKeys = {
  permission: ["push", "permission"] as const,
  registration: (channel?: string) =>
    ["push", "registration", channel] as const,
};
