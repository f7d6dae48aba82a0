import * as z from "zod";

export const languageSchema = z.enum(["en", "ro", "sr-Latn", "sr-Cyrl"]);
export type Language = z.infer<typeof languageSchema>;
