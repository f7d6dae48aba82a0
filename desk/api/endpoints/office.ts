import {
  type OfficeText,
  officeTextSchema,
} from "@bidcheck/contract/desk/office";
import { call, PATIENT } from "@/api/client";

/** Null for a file that is damaged. */
export function fetchOfficeText(
  documentId: string,
  signal: AbortSignal,
): Promise<OfficeText | null> {
  return call(
    officeTextSchema.nullable(),
    `provider/documents/${documentId}/text`,
    { ...PATIENT, signal },
  );
}
