import type { CheckDetail, DocumentRequest } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { useWords } from "@/hooks/useWords";
import { endOfRequest, filesOfRequest } from "@/utils/requestFiles";

interface Props {
  check: CheckDetail;
  request: DocumentRequest;
}

/** Why nothing more can be sent for a request. */
export function RequestEnd({ check, request }: Props): ReactElement {
  const { upload: text, errors } = useWords();
  const count = filesOfRequest(check, request.id).length;
  const end = endOfRequest(check, request);
  if (end === "fulfilled")
    return <Banner tone="done" icon="check" title={text.fulfilled} />;
  return (
    <Banner
      announce
      tone="waiting"
      title={
        check.status === "waiting_for_documents"
          ? text.closed
          : errors.codes.not_waiting
      }
      message={
        end === "removed"
          ? text.fileRemoved
          : count > 0
            ? text.arrived({ count })
            : text.noneArrived
      }
    />
  );
}
