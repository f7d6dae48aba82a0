import type { ReactElement } from "react";
import { ApiError } from "@/api/errors";
import { Documents } from "@/components/check-detail/Documents";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ErrorState } from "@/components/common/ErrorState";
import { QueryState, StaleNotice } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { Text } from "@/components/common/Text";
import { OutgoingFiles } from "@/components/upload/OutgoingFiles";
import { SendControls } from "@/components/upload/SendControls";
import { Sources } from "@/components/upload/Sources";
import { UploadSkeleton } from "@/components/upload/UploadSkeleton";
import type { ScreenProps } from "@/constants/routes";
import { strings } from "@/constants/strings";
import { useCheckDetail } from "@/hooks/queries/useChecks";
import { useOutbox } from "@/hooks/useOutbox";
import { filesOfRequest } from "@/utils/filesOfRequest";

export function UploadScreen({
  navigation,
  route: { params: to },
}: ScreenProps<"Upload">): ReactElement {
  const text = strings.upload;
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

  const open = check.status === "waiting_for_documents" && !request.fulfilled;
  const received = filesOfRequest(check, requestId);
  const sending = Boolean(outbox?.transfer);
  // Once nothing can be sent again, a file whose reply was lost must not be called unsent.
  const outgoing = (outbox?.files ?? []).filter(
    ({ name, sizeBytes }) =>
      open ||
      !received.some(
        (one) => one.fileName === name && one.sizeBytes === sizeBytes,
      ),
  );

  return (
    <Screen
      title={text.title}
      subtitle={check.tenderTitle}
      notice={<StaleNotice query={query} />}
      footer={
        open ? (
          <SendControls to={to} received={received.length > 0} />
        ) : (
          <Button label={text.backToCheck} onPress={navigation.goBack} />
        )
      }
    >
      <Card className="gap-1">
        <Text variant="heading" level={2}>
          {request.label}
        </Text>
        {request.note ? (
          <Text variant="small" tone="muted" selectable>
            {request.note}
          </Text>
        ) : null}
      </Card>
      {!open &&
        (request.fulfilled ? (
          <Banner tone="done" icon="check" title={text.fulfilled} />
        ) : (
          <Banner
            announce
            tone="waiting"
            title={strings.errors.codes.not_waiting}
            message={text.arrived(received.length)}
          />
        ))}
      {outbox?.notAdded.map(({ id, name, reason }) => (
        <Banner
          key={id}
          announce
          tone="accent"
          icon="alert-circle"
          title={text.notAdded(name)}
          message={reason}
        />
      ))}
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
