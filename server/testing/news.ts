import { WORDS } from "@bidcheck/catalogue/server";
import { expect } from "vitest";

/** Has the queue send its waiting mail now. Gives the number of unfinished jobs. */
export async function hurryMail({ context }) {
  const unfinished = "name = 'mail' and state < 'completed'";
  await context.db.execute(
    `update pgboss.job set start_after = now() where ${unfinished}`,
  );
  // Counted apart: an update misses a job that the queue is just replacing for its next try.
  const { rows } = await context.db.execute(
    `select from pgboss.job where ${unfinished}`,
  );
  context.jobs.wake("mail");
  return rows.length;
}

/** Hurries the queue until `left` jobs remain. */
export const flushMail = (server, left = 0) =>
  expect.poll(() => hurryMail(server), { timeout: 30_000 }).toBe(left);

const NEWS = Object.values(WORDS).flatMap(({ terms }) =>
  Object.values(terms.news),
);

export const newsTo = ({ mails }, email) =>
  mails.filter(({ to, subject }) => to === email && NEWS.includes(subject));
