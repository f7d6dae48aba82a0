import {
  type DocumentRequest,
  documentRequestSchema,
  receivedDocumentSchema,
  SERVER_TIME_HEADER,
  type UploadedDocument,
} from "@bidcheck/contract";
import { authorized } from "@/api/authorized";
import { call, json, nothing, serverUrl } from "@/api/client";
import { ApiError, errorFromAnswer } from "@/api/errors";
import type { FilePost } from "@/lib/postFileTypes";
import { postWhileMoving } from "@/lib/postWhileMoving";
import { parseStored } from "@/utils/parseStored";

export interface RequestAddress {
  checkId: string;
  requestId: string;
}

const pathOf = ({ checkId, requestId }: RequestAddress): string =>
  `checks/${encodeURIComponent(checkId)}/requests/${encodeURIComponent(requestId)}`;

export const documentsApi = {
  /** Leaves the request open. Sending it again under the same key adds nothing. */
  upload: (
    to: RequestAddress,
    file: { key: string; name: string; uri: string },
    watch: Pick<FilePost, "onProgress" | "signal">,
  ): Promise<UploadedDocument> =>
    authorized(async (bearer) => {
      const { status, body, hasHeader } = await postWhileMoving({
        url: serverUrl(`${pathOf(to)}/documents`),
        uri: file.uri,
        headers: { ...bearer, "Idempotency-Key": file.key },
        fields: { fileName: file.name, more: "true" },
        ...watch,
      }).catch(() => {
        throw new ApiError("unreachable");
      });
      const document = parseStored(receivedDocumentSchema, body);
      if (!document)
        throw errorFromAnswer(status, body, hasHeader(SERVER_TIME_HEADER));
      return document;
    }),

  complete: (to: RequestAddress): Promise<DocumentRequest> =>
    call(`${pathOf(to)}/complete`, json(documentRequestSchema), {
      method: "post",
    }),

  remove: (
    documentId: string,
    headers: Record<string, string>,
  ): Promise<void> =>
    call(`documents/${documentId}`, nothing, { method: "delete", headers }),
};
