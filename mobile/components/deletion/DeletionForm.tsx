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
import { exportStore, startExport } from "@/services/dataExport";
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
  const words = useWords();
  const { deletion: text, common, dataExport } = words;
  const online = useOnline();
  const deletion = useDeletion(target);
  const { progress, problem } = useStore(exportStore);
  const [entry, setEntry] = useState({ version, typed: "" });
  const [knownProblem, setKnownProblem] = useState(problem);
  // The word was typed in the belief that there would be a copy.
  if (problem && problem !== knownProblem) {
    setKnownProblem(problem);
    setEntry({ ...entry, typed: "" });
  }

  const exporting = progress !== undefined;
  const busy = isUnderWay(deletion);
  const changed = entry.version !== version;
  const typed = changed ? "" : entry.typed;
  const word = typed.trim();
  const confirmed = word === DELETION_WORD;
  const mistyped = !DELETION_WORD.startsWith(word);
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
        error={mistyped ? text.needsCapitals : undefined}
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
      {problem && !exporting && (
        <Banner
          announce
          icon="alert-triangle"
          tone="accent"
          title={dataExport.outcomes[problem.outcome]}
          message={`${problem.cause(words)} ${text.withoutCopy}`}
          action={{ label: dataExport.again, onPress: startExport }}
        />
      )}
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
