import type { ReactElement } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryState } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { PageSkeleton } from "@/components/document-page/PageSkeleton";
import { SentFile } from "@/components/sent-file/SentFile";
import type { ScreenProps } from "@/constants/routes";
import { useCheckDetail } from "@/hooks/queries/useChecks";
import { useWords } from "@/hooks/useWords";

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
            tone="neutral"
            title={words.errors.removed[file?.removalReason ?? "other"]}
          />
        )
      )}
    </Screen>
  );
}
