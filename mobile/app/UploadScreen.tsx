import type { ReactElement } from "react";
import { ApiError } from "@/api/errors";
import { Documents } from "@/components/check-detail/Documents";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ErrorState } from "@/components/common/ErrorState";
import { QueryState, StaleNotice } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { Bone, GroupOutline, Skeleton } from "@/components/common/Skeleton";
import { Hint, Text } from "@/components/common/Text";
import { OutgoingFiles } from "@/components/upload/OutgoingFiles";
import { RequestEnd } from "@/components/upload/RequestEnd";
import { SendControls } from "@/components/upload/SendControls";
import { Sources } from "@/components/upload/Sources";
import type { ScreenProps } from "@/constants/routes";
import { useCheckDetail } from "@/hooks/queries/useChecks";
import { useOutbox } from "@/hooks/useOutbox";
import { useWords } from "@/hooks/useWords";
import { dismissMissing, hasArrived } from "@/services/uploads/outbox";
import { whyNotAdded } from "@/services/uploads/refusal";
import { filesOfRequest } from "@/utils/requestFiles";

function MissingFiles({ requestId }: { requestId: string }): ReactElement {
  const words = useWords();
  const text = words.upload;
  const { missing = [] } = useOutbox(requestId) ?? {};
  return (
    <>
      {missing.map((file) => (
        <Banner
          key={file.id}
          announce
          tone="accent"
          icon="alert-circle"
          title={
            file.reason
              ? text.notAdded({ name: file.name })
              : text.lost({ name: file.name })
          }
          message={file.reason ? whyNotAdded(words, file) : text.lostHint}
          action={{
            label: text.dismiss,
            onPress: () => dismissMissing(requestId, file),
          }}
        />
      ))}
    </>
  );
}

function UploadSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card className="gap-3">
        <Bone className="h-5 w-2/3" />
        <Bone className="h-3 w-full" />
      </Card>
      <GroupOutline rows={3} />
    </Skeleton>
  );
}

export function UploadScreen({
  navigation,
  route: { params: to },
}: ScreenProps<"Upload">): ReactElement {
  const text = useWords().upload;
  const { checkId, requestId } = to;
  const query = useCheckDetail(checkId);
  const outbox = useOutbox(requestId);
  const check = query.data;
  const request = check?.documentRequests.find(({ id }) => id === requestId);

  if (!check || !request) {
    return (
      <Screen title={text.title}>
        {check ? (
          <ErrorState
            error={new ApiError("not_found")}
            onRetry={query.refetch}
          />
        ) : (
          <QueryState query={query} skeleton={<UploadSkeleton />} />
        )}
      </Screen>
    );
  }

  const { open } = request;
  const received = filesOfRequest(check, requestId);
  const sending = Boolean(outbox?.transfer);
  // A file whose reply was lost is listed once, as received.
  const outgoing = (outbox?.files ?? []).filter(
    (file) => !hasArrived(file, received),
  );
  // The notice has a "Try again" of its own, which sends nothing.
  const footerTells = open && (sending || outbox?.failure);

  return (
    <Screen
      title={text.title}
      subtitle={check.tenderTitle}
      notice={!footerTells && <StaleNotice query={query} />}
      footer={
        open ? (
          <SendControls to={to} received={received} />
        ) : (
          <Button label={text.backToCheck} onPress={navigation.goBack} />
        )
      }
    >
      <Card className="gap-1">
        <Text variant="heading" level={2}>
          {request.label}
        </Text>
        {request.note ? <Hint selectable>{request.note}</Hint> : null}
      </Card>
      {!open && <RequestEnd check={check} request={request} />}
      <MissingFiles requestId={requestId} />
      <OutgoingFiles
        title={open ? text.toSend : text.notSent}
        requestId={requestId}
        files={outgoing}
        sending={sending}
      />
      <Documents title={text.received} checkId={checkId} documents={received} />
      {open && !sending && <Sources to={to} />}
    </Screen>
  );
}
