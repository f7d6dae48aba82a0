import {
  type DocumentRequest,
  isUnfinished,
  MAX_PASSAGE_LENGTH,
  MAX_TITLE_LENGTH,
} from "@bidcheck/contract";
import type { ProviderCheckDetail } from "@bidcheck/contract/desk/checks";
import { Plus } from "lucide-react";
import { type ReactElement, useState } from "react";
import { closeRequest, requestDocument } from "@/api/endpoints/orders";
import { Button } from "@/components/common/Button";
import { ChangeDialog } from "@/components/common/ChangeDialog";
import { Chip } from "@/components/common/Chip";
import { Section } from "@/components/common/Section";
import { TextField } from "@/components/common/TextField";
import { useWords } from "@/hooks/useWords";

const BLANK = { label: "", note: "" };

export function Requests({
  check,
}: {
  check: ProviderCheckDetail;
}): ReactElement {
  const { order, checks } = useWords();
  const [isAsking, setAsking] = useState(false);
  const [typed, setTyped] = useState(BLANK);
  const [closing, setClosing] = useState<DocumentRequest>();
  return (
    <Section
      title={checks.requests}
      action={
        isUnfinished(check.status) && (
          <Button
            variant="small"
            icon={Plus}
            label={order.request}
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      {check.documentRequests.length === 0 && (
        <p className="text-muted">{checks.nothingRequested}</p>
      )}
      <ul className="divide-y empty:hidden">
        {check.documentRequests.map((request) => (
          <li key={request.id} className="flex items-center gap-3 py-2.5">
            <div className="min-w-0 flex-1">
              <p className="font-semibold">{request.label}</p>
              <p className="whitespace-pre-line text-xs text-muted">
                {request.note}
              </p>
            </div>
            {request.open ? (
              <Button
                variant="small"
                label={order.closeRequest}
                onPress={() => setClosing(request)}
              />
            ) : (
              <Chip
                tone={request.fulfilled ? "done" : "neutral"}
                label={
                  checks.requestEnd[request.fulfilled ? "fulfilled" : "closed"]
                }
              />
            )}
          </li>
        ))}
      </ul>
      {isAsking && (
        <ChangeDialog
          action={order.request}
          run={() => requestDocument(check.id, typed).then(() => BLANK)}
          isDisabled={!typed.label.trim()}
          onClose={(kept = typed) => {
            setTyped(kept);
            setAsking(false);
          }}
        >
          <TextField
            autoFocus
            label={order.requestLabel}
            maxLength={MAX_TITLE_LENGTH}
            value={typed.label}
            onChange={(label) => setTyped({ ...typed, label })}
          />
          <TextField
            lines={3}
            label={order.requestNote}
            hint={order.requestHint}
            maxLength={MAX_PASSAGE_LENGTH}
            value={typed.note}
            onChange={(note) => setTyped({ ...typed, note })}
          />
        </ChangeDialog>
      )}
      {closing && (
        <ChangeDialog
          action={order.closeRequest}
          run={() => closeRequest(check.id, closing.id)}
          onClose={() => setClosing(undefined)}
        >
          <p className="font-semibold">{closing.label}</p>
          <p>{order.closeRequestHint}</p>
        </ChangeDialog>
      )}
    </Section>
  );
}
