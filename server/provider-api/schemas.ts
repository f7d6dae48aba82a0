// What the provider sends and gets. The server and the command use it, and the app does not.
import {
  countrySchema,
  idSchema,
  instantSchema,
  MAX_PASSAGE_LENGTH,
  MAX_TITLE_LENGTH,
} from "@bidcheck/contract";
import { namedActorSchema } from "@bidcheck/contract/desk/history";
import * as z from "zod";
import { emailField } from "../infra/fields";
import { filledText, text } from "./text";

const MAX_REFERENCE_LENGTH = 200;

/** Read in the tender country's zone by the server, which knows the country. */
const wallTimeSchema = filledText(64).describe(
  "ISO 8601 with an offset, or wall time in the tender country: 2027-03-15 15:00, 15.03.2027. 15:00",
);

const tenderFields = {
  email: emailField,
  country: z.string().trim().toUpperCase().pipe(countrySchema),
  tenderTitle: filledText(MAX_TITLE_LENGTH),
  authority: filledText(MAX_TITLE_LENGTH),
  tenderRef: filledText(MAX_REFERENCE_LENGTH),
  submissionDeadline: wallTimeSchema,
  estimatedReadyAt: wallTimeSchema.nullish(),
  retainUntil: wallTimeSchema.nullish(),
};

// Strict, so that a misspelt `retainUntil` or `unverified` is an error instead of a silent loss.
export const newCheckSchema = z.strictObject({
  orderRef: filledText(MAX_REFERENCE_LENGTH).trim().normalize(),
  ...tenderFields,
  sample: z.boolean().optional().describe("For trying out: it sends no mail"),
});
export type NewCheck = z.infer<typeof newCheckSchema>;

export const checkCorrectionSchema = z.strictObject(tenderFields).partial();
export type CheckCorrection = z.infer<typeof checkCorrectionSchema>;

export const newRequestSchema = z.strictObject({
  label: filledText(MAX_TITLE_LENGTH),
  note: text(MAX_PASSAGE_LENGTH).default(""),
});
export type NewRequest = z.infer<typeof newRequestSchema>;

export const deletionListSchema = z.object({
  deletions: z.array(
    z.object({
      id: idSchema,
      kind: z.enum(["check", "document"]),
      checkId: idSchema,
      deletedAt: instantSchema,
      actor: namedActorSchema,
    }),
  ),
  next: idSchema.nullable(),
});
export type DeletionList = z.infer<typeof deletionListSchema>;
export type Deletion = DeletionList["deletions"][number];

export * from "@bidcheck/contract/desk/checks";
export * from "@bidcheck/contract/desk/publishing";
export * from "./reports";
