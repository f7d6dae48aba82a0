import type { UploadedDocument } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryState } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { PageSkeleton } from "@/components/document-page/PageSkeleton";
import { FileView } from "@/components/sent-file/FileView";
import type { ScreenProps } from "@/constants/routes";
import { useCheckDetail } from "@/hooks/queries/useChecks";
import { useSentFile } from "@/hooks/queries/useSentFile";
import { useWords } from "@/hooks/useWords";

interface FileProps {
  checkId: string;
  file: UploadedDocument;
}

function SentFile({ checkId, file }: FileProps): ReactElement {
  const query = useSentFile(checkId, file);
  return query.data ? (
    <FileView file={file} uri={query.data} />
  ) : (
    <QueryState query={query} skeleton={<PageSkeleton />} />
  );
}

export function SentFileScreen({
  route: {
    params: { checkId, documentId },
  },
}: ScreenProps<"SentFile">): ReactElement {
  const words = useWords();
  const query = useCheckDetail(checkId);
  const file = query.data?.documents.find(({ id }) => id === documentId);
  return (
    <Screen
      title={words.upload.sentFile}
      subtitle={file?.fileName}
      scroll={false}
    >
      <QueryState query={query} skeleton={<PageSkeleton />} />
      {file && !file.deletedAt ? (
        <SentFile checkId={checkId} file={file} />
      ) : (
        query.data && (
          <EmptyState
            icon="slash"
            title={words.errors.removed[file?.removalReason ?? "other"]}
          />
        )
      )}
    </Screen>
  );
}
