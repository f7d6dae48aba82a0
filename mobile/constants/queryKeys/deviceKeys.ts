export const deviceKeys = {
  list: ["signed-in-devices"],
} as const;
