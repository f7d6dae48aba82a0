import type { UploadedDocument } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { LocalFileView } from "@/components/common/LocalFileView";
import { QueryState } from "@/components/common/QueryState";
import { PageSkeleton } from "@/components/document-page/PageSkeleton";
import { useSentFile } from "@/hooks/queries/useSentFile";
import type { FileSaving } from "@/hooks/useFileSaving";

interface Props {
  checkId: string;
  file: UploadedDocument;
  /** What a browser offers instead. */
  saving: FileSaving;
}

/** A file of which there are no page pictures, such as a DOCX or XLSX. */
export function FileView({ checkId, file }: Props): ReactElement {
  const query = useSentFile(checkId, file);
  return query.data?.uri ? (
    <LocalFileView label={file.fileName} uri={query.data.uri} />
  ) : (
    <QueryState query={query} skeleton={<PageSkeleton />} />
  );
}
