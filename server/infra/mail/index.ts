export { createSmtpMailer } from "./smtp";
export { createTerminalMailer } from "./terminal";
export { mailTexts } from "./texts";
export type { Delivery, Mail, Mailer } from "./types";
