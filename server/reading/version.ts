/**
 * Raise it when the same file would be read differently: by a reader, by recognition or by the matcher.
 * It is part of the name of all text that is kept with a file, so what an earlier version kept is not used.
 */
export const READING_VERSION = 2;
