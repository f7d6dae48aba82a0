export { createSmtpMailer } from "./smtp";
export { createTerminalMailer } from "./terminal";
export type { Delivery, Mail, Mailer } from "./types";
