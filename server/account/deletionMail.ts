import { WORDS } from "@bidcheck/catalogue/server";
import type { DeletionReceipt, Language } from "@bidcheck/contract";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { bidderLanguage } from "../check-record/bidderLanguage";
import type { CheckRow } from "../check-record/tables";
import type { Bidder } from "../infra/http/routes";
import type { Mail } from "../infra/mail";

type Confirmation = Omit<Mail, "to">;

function closing(language: Language, { retained }: DeletionReceipt): string[] {
  const { mail, terms, dateLocale: locale } = WORDS[language];
  const text = mail.deletion;
  const kept = retained.map(({ orderRef, untilDay }) =>
    text.keptUntil({
      orderRef,
      day: format(parseISO(untilDay), terms.dates.dayInYear, { locale }),
    }),
  );
  return [...(kept.length > 0 ? [text.keptByLaw, ...kept] : []), text.final];
}

export function accountDeletedMail(
  bidder: Bidder,
  owned: CheckRow[],
  receipt: DeletionReceipt,
): Confirmation {
  const [latest] = [...owned].sort(
    (a, b) => Number(b.submissionDeadline) - Number(a.submissionDeadline),
  );
  const language = bidderLanguage(bidder.language, latest?.country);
  const text = WORDS[language].mail.deletion;
  return {
    language,
    subject: text.accountSubject,
    paragraphs: [
      text.accountDeleted(receipt.deleted),
      ...closing(language, receipt),
    ],
  };
}

export function checkDeletedMail(
  bidder: Bidder,
  { orderRef, country }: CheckRow,
  receipt: DeletionReceipt,
): Confirmation {
  const language = bidderLanguage(bidder.language, country);
  const text = WORDS[language].mail.deletion;
  return {
    language,
    subject: text.checkSubject,
    paragraphs: [
      text.checkDeleted({ ...receipt.deleted, orderRef }),
      ...closing(language, receipt),
    ],
  };
}
