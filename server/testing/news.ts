import { WORDS } from "@bidcheck/catalogue/server";
import { expect } from "vitest";

/** Has the queue send its waiting mail now, and waits until `left` jobs remain. */
export function flushMail({ context }, left = 0) {
  const unfinished = async () => {
    const { rows } = await context.db.execute(
      "update pgboss.job set start_after = now() where name = 'mail' and state < 'completed' returning id",
    );
    context.jobs.wake("mail");
    return rows.length;
  };
  return expect.poll(unfinished, { timeout: 30_000 }).toBe(left);
}

const NEWS = Object.values(WORDS).flatMap(({ terms }) =>
  Object.values(terms.news),
);

export const newsTo = ({ mails }, email) =>
  mails.filter(({ to, subject }) => to === email && NEWS.includes(subject));
