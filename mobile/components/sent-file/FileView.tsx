import type { UploadedDocument } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { LocalFileView } from "@/components/common/LocalFileView";

interface Props {
  file: UploadedDocument;
  uri: string;
}

export function FileView({ file, uri }: Props): ReactElement {
  return <LocalFileView label={file.fileName} uri={uri} />;
}
