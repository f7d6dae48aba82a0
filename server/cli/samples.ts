import { randomBytes } from "node:crypto";
import { OperatorError } from "../infra/errors";
import { emailField } from "../infra/fields";
import { loadSamples } from "../samples/load";
import { connect } from "./connection";
import { printText } from "./terminal";

export async function runSamples(typed: string): Promise<void> {
  const { data: email, error } = emailField.safeParse(typed);
  if (error) throw new OperatorError(`<email>: ${error.issues[0]?.message}.`);
  // So that no reference meets a real order's, or an earlier run's.
  const refPrefix = `SAMPLE-${randomBytes(3).toString("hex").toUpperCase()}-`;
  await loadSamples(connect(), { email, refPrefix });
  printText(
    `Added the sample checks for ${email}. Their order references start with ${refPrefix}`,
  );
}
