import type { UploadedDocument } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { QueryState } from "@/components/common/QueryState";
import { PageSkeleton } from "@/components/document-page/PageSkeleton";
import { useSentFile } from "@/hooks/queries/useSentFile";
import { FileView } from "./FileView";

interface Props {
  checkId: string;
  file: UploadedDocument;
}

export function SentFile({ checkId, file }: Props): ReactElement {
  const query = useSentFile(checkId, file);
  return query.data ? (
    <FileView file={file} uri={query.data} />
  ) : (
    <QueryState query={query} skeleton={<PageSkeleton />} />
  );
}
