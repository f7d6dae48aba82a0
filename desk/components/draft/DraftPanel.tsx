import { MAX_PASSAGE_LENGTH } from "@bidcheck/contract";
import { uncontestedKey } from "@bidcheck/contract/desk/mergeDrafts";
import { Plus, Send, Trash2 } from "lucide-react";
import { type ReactElement, type ReactNode, useState } from "react";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { TextField } from "@/components/common/TextField";
import { DiscardDialog } from "@/components/publish/DiscardDialog";
import { PublishDialog } from "@/components/publish/PublishDialog";
import { useDraft, useIsCorrection, useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { openFindingOf, setText, startFinding } from "@/services/draft/edits";
import { isUnsaved } from "@/services/draft/sync";
import { DraftStatus } from "./DraftStatus";
import { FindingEditor } from "./FindingEditor";
import { DeletedFindings, FindingList } from "./FindingList";

function ReportText({ field }: { field: "summary" | "note" }): ReactElement {
  const { edit } = useReview();
  const { texts, gaps } = useWords().writing;
  const value = useDraft(({ content }) => content[field]);
  return (
    <TextField
      {...texts[field]}
      error={value.length > MAX_PASSAGE_LENGTH ? gaps.tooLong : undefined}
      lines={2}
      maxLength={MAX_PASSAGE_LENGTH}
      value={value}
      onChange={(text) => edit(setText(field, text))}
    />
  );
}

function Overview(): ReactElement {
  const { writing, publishing } = useWords();
  const { edit } = useReview();
  const isCorrection = useIsCorrection();
  const hasDraft = useDraft((state) => state.saved.stored || isUnsaved(state));
  const [dialog, setDialog] = useState<"publish" | "discard">();
  const close = (): void => setDialog(undefined);
  return (
    <>
      <div className="flex h-11 shrink-0 items-center gap-1 border-b pl-3 pr-1.5">
        <h2 className="flex-1 font-semibold">
          {isCorrection
            ? hasDraft
              ? writing.correction
              : writing.published
            : writing.draft}
        </h2>
        {hasDraft && (
          <IconButton
            icon={Trash2}
            label={publishing.discard}
            onPress={() => setDialog("discard")}
          />
        )}
        <Button
          variant="small"
          icon={Plus}
          label={writing.newFinding}
          onPress={() => edit(startFinding())}
        />
      </div>
      <div className="relative flex flex-1 flex-col overflow-y-auto px-1.5">
        <FindingList />
        <DeletedFindings />
        <div className="mt-auto flex flex-col gap-3 px-1.5 pb-3 pt-4">
          <ReportText field="summary" />
          {isCorrection && hasDraft && <ReportText field="note" />}
        </div>
      </div>
      <div className="flex flex-col border-t p-3">
        {isCorrection && !hasDraft ? (
          <p className="text-center text-xs text-muted">
            {writing.correctHint}
          </p>
        ) : (
          <Button
            icon={Send}
            variant={hasDraft ? "primary" : "secondary"}
            label={publishing.begin}
            onPress={() => setDialog("publish")}
          />
        )}
      </div>
      {dialog === "publish" && <PublishDialog onClose={close} />}
      {dialog === "discard" && <DiscardDialog onClose={close} />}
    </>
  );
}

/** The open finding covers the overview, which so keeps its place. */
function Editing({ children }: { children: ReactNode }): ReactElement {
  const open = useDraft(openFindingOf);
  return (
    <div className="relative min-h-0 flex-1">
      <div
        className={`flex h-full flex-col ${open ? "[content-visibility:hidden]" : ""}`}
      >
        {children}
      </div>
      {open && <FindingEditor key={uncontestedKey(open.key)} finding={open} />}
    </div>
  );
}

export function DraftPanel(): ReactElement {
  return (
    <section
      aria-label={useWords().writing.draft}
      className="card flex w-[22.5rem] shrink-0 flex-col 2xl:w-[27rem]"
    >
      <Editing>
        <Overview />
      </Editing>
      <DraftStatus />
    </section>
  );
}
