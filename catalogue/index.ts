// No language's text is imported here, so that the web loads only the one in use.
export * from "./languages";
export type { Sentence, Words } from "./words";
