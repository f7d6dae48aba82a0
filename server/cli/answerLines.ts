// What a person at a terminal reads after a change, in place of the API's answer.
import type { DeletionReceipt, UploadedDocument } from "@bidcheck/contract";
import type { StaffMember } from "@bidcheck/contract/desk/staff";
import type { ProviderCheck } from "../provider-api/schemas";
import { fileState, STATUSES, timeInCity } from "./checkTables";
import { counted, oneLine } from "./terminal";

function line(subject: string, facts: (string | false | null)[]): string {
  return oneLine(`${subject}: ${facts.filter(Boolean).join(", ")}`);
}

/** The address and the deadline are what a slip would cost most in. */
export function checkLine(check: ProviderCheck): string {
  return line(check.orderRef, [
    STATUSES[check.status],
    check.email && `for ${check.email}`,
    `due ${timeInCity(check.submissionDeadline, check.country)}`,
  ]);
}

export function fileLine(file: UploadedDocument): string {
  const { pageCount, signatures } = file;
  return line(file.fileName, [
    fileState(file),
    file.role,
    pageCount > 0 && counted(pageCount, "page"),
    signatures.length > 0 && counted(signatures.length, "signature"),
    signatures.some(({ intact }) => intact === false) &&
      "CHANGED since signing",
    `id ${file.id}`,
  ]);
}

export function memberLine({ name, role, email }: StaffMember): string {
  return line(name, [role, `signs in as ${email}`]);
}

export function erasureLine({ deleted, retained }: DeletionReceipt): string {
  return [
    `Erased, with ${counted(deleted.documents, "file")}.`,
    ...retained.map(({ untilDay }) => `Its record is kept until ${untilDay}.`),
  ].join(" ");
}
