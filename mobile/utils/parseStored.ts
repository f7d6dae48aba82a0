import type * as z from "zod";

/** Reads JSON that we stored earlier. A missing, damaged or outdated value is undefined. */
export function parseStored<T>(
  schema: z.ZodType<T>,
  stored: string | null,
): T | undefined {
  try {
    return schema.parse(JSON.parse(stored ?? ""));
  } catch {
    return undefined;
  }
}
