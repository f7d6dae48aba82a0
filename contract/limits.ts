const MEGABYTE = 1024 * 1024;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODES_PER_HOUR = 5;
export const TRIES_PER_CODE = 5;
export const RESEND_COOLDOWN_SECONDS = 60;
export const SESSION_IDLE_DAYS = 60;
export const SESSION_DAYS = 180;

export const MAX_UPLOAD_MB = 25;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MB * MEGABYTE;
export const MAX_ATTACHMENT_MB = 100;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MB * MEGABYTE;
/** The XML inside a DOCX or XLSX. Its pictures do not count. */
export const MAX_UNZIPPED_BYTES = 100 * MEGABYTE;
export const MAX_ENVELOPE_LAYERS = 5;
export const MAX_SIGNERS_PER_LAYER = 20;
export const MAX_FILES_PER_REQUEST = 20;
export const RETENTION_DAYS = 90;
export const NOTIFICATION_DAYS = 30;
/** Typed to confirm a deletion, in every language. */
export const DELETION_WORD = "DELETE";

export const MAX_FINDINGS = 5_000;
export const MAX_REFERENCES = 10;
export const MAX_TITLE_LENGTH = 1_000;
export const MAX_PASSAGE_LENGTH = 10_000;
export const MAX_PDF_PAGES = 2_000;
export const MAX_REPORT_JSON_BYTES = 20 * MEGABYTE;
export const MAX_JSON_BYTES = 64 * 1024;
