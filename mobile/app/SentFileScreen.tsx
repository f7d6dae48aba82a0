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
  const check = query.data;
  const file = check?.documents.find(({ id }) => id === documentId);
  if (check && file && !file.deletedAt)
    return <SentFile key={file.id} check={check} file={file} />;
  return (
    <Screen title={words.upload.sentFile} subtitle={file?.fileName}>
      <QueryState query={query} skeleton={<PageSkeleton />} />
      {check && (
        <EmptyState
          icon="slash"
          title={words.errors.removed[file?.removalReason ?? "other"]}
        />
      )}
    </Screen>
  );
}
