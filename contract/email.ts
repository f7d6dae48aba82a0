import punycode from "punycode/punycode.js";
import * as z from "zod";

// Soft hyphen, zero-width and direction marks: they ride along when an address is pasted.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const MAX_LENGTH = 254;

const ADDRESS =
  /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(?:\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@(?:[a-z0-9](?:[a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$/;
const NOT_ASCII = /[^ -~]/;

// Each part of a domain keeps to one alphabet: "gmаil" with a Cyrillic а is someone else's.
const LATIN_LABEL = /^[a-z0-9\u00e0-\u00f6\u00f8-\u024f-]*$/;
const CYRILLIC_LABEL = /^[0-9\u0430-\u045f-]*$/;

function hasPlainLabels(domain: string): boolean {
  return domain
    .split(".")
    .every((label) => LATIN_LABEL.test(label) || CYRILLIC_LABEL.test(label));
}

/** The one spelling under which an address is compared. Dots and plus tags stay significant. */
export function cleanEmail(typed: string): string {
  const email = typed.replace(INVISIBLE, "").trim().toLowerCase();
  if (!NOT_ASCII.test(email) || email.length > MAX_LENGTH) return email;
  // Not through URL, which on the phone leaves such a domain as it is.
  return email
    .normalize()
    .replace(/@([^@]+)$/, (whole, domain: string) =>
      hasPlainLabels(domain) ? `@${punycode.toASCII(domain)}` : whole,
    );
}

/** A clean address as its owner writes it: ана.срб where the server has xn--80aa0a.xn--90a3ac. */
export function readableEmail(email: string): string {
  try {
    const readable = punycode.toUnicode(email);
    return cleanEmail(readable) === email ? readable : email;
  } catch {
    // "xn--" followed by anything is a valid domain, though not valid punycode.
    return email;
  }
}

export type EmailProblem =
  | "empty"
  | "tooLong"
  | "space"
  | "lettersBeforeAt"
  | "mixedAlphabets"
  | "malformed";

function problemOf(email: string): EmailProblem | undefined {
  if (email === "") return "empty";
  if (email.length > MAX_LENGTH) return "tooLong";
  if (ADDRESS.test(email)) return undefined;
  if (/\s/.test(email)) return "space";
  const [, name, domain = ""] = /^([^@]+)@([^@]+\.[^@]+)$/.exec(email) ?? [];
  if (name && NOT_ASCII.test(name)) return "lettersBeforeAt";
  return /[a-z]/.test(domain) && /[\u0430-\u045f]/.test(domain)
    ? "mixedAlphabets"
    : "malformed";
}

/** The rules for an address, refusing in the caller's own words. */
export function emailSchemaSaying(
  sentences: Record<EmailProblem, string>,
): z.ZodString {
  return z
    .string()
    .overwrite(cleanEmail)
    .check(({ value, issues }) => {
      const problem = problemOf(value);
      if (problem) {
        issues.push({
          code: "custom",
          input: value,
          message: sentences[problem],
        });
      }
    });
}
