import { cleanEmail } from "@bidcheck/contract";

// Near neighbours that are real (ymail, mail, email, yahoo.ro) are listed so that they are left alone.
const COMMON_DOMAINS = [
  "gmail.com",
  "yahoo.com",
  "yahoo.ro",
  "outlook.com",
  "hotmail.com",
  "hotmail.rs",
  "hotmail.ro",
  "icloud.com",
  "protonmail.com",
  "ymail.com",
  "email.com",
  "mail.com",
];

/** One letter added, dropped or changed, or two neighbours swapped. */
function isOneSlipFrom(typed: string, meant: string): boolean {
  const at = [...meant, ""].findIndex(
    (letter, index) => letter !== typed.charAt(index),
  );
  const [a, b] = [typed.slice(at), meant.slice(at)];
  return (
    a.slice(1) === b ||
    a === b.slice(1) ||
    a.slice(1) === b.slice(1) ||
    (a[0] === b[1] && a[1] === b[0] && a.slice(2) === b.slice(2))
  );
}

/** hotmail.es is Spain's, and no slip from hotmail.rs. */
function isAnotherCountry(typed: string, meant: string): boolean {
  return (
    /\.[a-z]{2}$/.test(typed) &&
    /\.[a-z]{2}$/.test(meant) &&
    typed.slice(0, -2) === meant.slice(0, -2)
  );
}

/** The address that was probably meant, when its domain is one slip from a common one. */
export function suggestEmail(typed: string): string | undefined {
  const [name, domain, ...more] = cleanEmail(typed).split("@");
  if (!name || !domain || more.length > 0) return undefined;
  if (COMMON_DOMAINS.includes(domain)) return undefined;
  const meant = COMMON_DOMAINS.find(
    (known) => isOneSlipFrom(domain, known) && !isAnotherCountry(domain, known),
  );
  return meant && `${name}@${meant}`;
}
