import { WORDS } from "@bidcheck/catalogue/server";
import type { DeletionReceipt, Language } from "@bidcheck/contract";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { bidderLanguage } from "../check-record/bidderLanguage";
import type { CheckRow } from "../check-record/tables";
import type { Mail } from "../infra/mail";

/** Confirms the deletion of the account with all that it `owned`, or of that one check. */
export function deletionMail(
  kind: "account" | "check",
  chosen: Language | null,
  owned: CheckRow[],
  { deleted, retained }: DeletionReceipt,
): Omit<Mail, "to"> {
  const [latest] = owned.toSorted(
    (a, b) => Number(b.submissionDeadline) - Number(a.submissionDeadline),
  );
  const language = bidderLanguage(chosen, latest?.country);
  const { mail, terms, dateLocale: locale } = WORDS[language];
  const text = mail.deletion;
  const kept = retained.map(({ orderRef, untilDay }) =>
    text.keptUntil({
      orderRef,
      day: format(parseISO(untilDay), terms.dates.dayInYear, { locale }),
    }),
  );
  return {
    language,
    subject: text[`${kind}Subject`],
    paragraphs: [
      text[`${kind}Deleted`]({ ...deleted, orderRef: latest?.orderRef ?? "" }),
      ...(kept.length > 0 ? [text.keptByLaw, ...kept] : []),
      text.final,
    ],
  };
}
