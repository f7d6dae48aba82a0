import { DELETION_WORD } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { TextField } from "@/components/common/TextField";
import { useDeletion } from "@/hooks/useDeletion";
import { useOnline } from "@/hooks/useOnline";
import { useWords } from "@/hooks/useWords";
import { exportStore } from "@/services/dataExport";
import { isUnderWay } from "@/services/deletion/pending";
import type { TargetOf } from "@/services/deletion/targets";

interface Props {
  target: TargetOf<"account" | "check">;
  /** Of the summary above. The typed word counts only for the summary that it was typed under. */
  version: string;
  onConfirm: () => void;
}

export function DeletionForm({
  target,
  version,
  onConfirm,
}: Props): ReactElement {
  const { deletion: text, common } = useWords();
  const online = useOnline();
  const deletion = useDeletion(target);
  const exporting = useStore(exportStore).phase === "downloading";
  const [entry, setEntry] = useState({ version, typed: "" });

  const busy = isUnderWay(deletion);
  const changed = entry.version !== version;
  const typed = changed ? "" : entry.typed;
  const word = typed.trim();
  const confirmed = word === DELETION_WORD;
  const wrongCase = !confirmed && word.toUpperCase() === DELETION_WORD;
  const busyLabel =
    deletion?.phase === "unknown" ? text.checking : text.deleting;

  return (
    <Card className="gap-4">
      {changed && !busy && (
        <Banner
          announce
          icon="refresh-cw"
          tone="waiting"
          title={text.changed}
          message={text.changedHint}
        />
      )}
      {/* Return only closes the keyboard: this step takes a press of its own. */}
      <TextField
        label={text.confirmLabel}
        error={wrongCase ? text.needsCapitals : undefined}
        value={typed}
        onChangeText={(next) => setEntry({ version, typed: next })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {!online && !busy && (
        <Banner
          announce
          icon="wifi-off"
          title={common.noConnection}
          message={text.offlineHint}
        />
      )}
      {exporting && <Banner icon="download" title={text.waitForExport} />}
      <Button
        icon="trash-2"
        label={busy ? busyLabel : text.confirm[target.kind]}
        disabled={!busy && (!confirmed || !online || exporting)}
        busy={busy}
        onPress={() => {
          // It would cover the news of the outcome.
          Keyboard.dismiss();
          onConfirm();
        }}
      />
    </Card>
  );
}
