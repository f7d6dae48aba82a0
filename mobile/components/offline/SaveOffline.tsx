import { memo, type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Sheet } from "@/components/common/Sheet";
import { colors, TONES } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { whileAwake } from "@/lib/whileAwake";
import {
  offlineCopies,
  reviewOfflineCopy,
  saveOffline,
} from "@/services/offline";
import type { OfflineCopy } from "@/services/offline/keeper";
import { showToast } from "@/services/toast";
import { CopyContents, CopyStatus, lookOf } from "./OfflineCopy";

/** On the tile, whose label says the same. */
function Badge({ copy }: { copy: OfflineCopy }): ReactElement {
  const { icon, tone } = lookOf(copy);
  return copy.state === "saving" ? (
    <View className="absolute inset-x-2 -bottom-0.5">
      <ProgressBar value={copy.progress} label="" tone={tone} />
    </View>
  ) : (
    <View
      className="absolute -top-1 -right-1 h-5 w-5 items-center justify-center rounded-full"
      style={{ backgroundColor: TONES[tone].color }}
    >
      <Icon name={icon} size={12} color={colors.paper} />
    </View>
  );
}

/** A report's tile for "Save for offline", and its sheet. The tile keeps its size in every state. */
export const SaveOffline = memo(function SaveOffline({
  checkId,
}: {
  checkId: string;
}): ReactElement {
  const text = useWords().offline;
  const copy = useStore(offlineCopies, (copies) => copies[checkId]);
  const [open, setOpen] = useState(false);
  const watching = useRef(false);
  useEffect(() => {
    reviewOfflineCopy(checkId);
    watching.current = open;
    return () => {
      watching.current = false;
    };
  }, [checkId, open]);

  async function save(): Promise<void> {
    await whileAwake(() => saveOffline(checkId));
    const outcome = offlineCopies.getState()[checkId];
    if (outcome && !watching.current)
      showToast((words) => words.offline.states[lookOf(outcome).name]);
  }

  return (
    <View>
      <IconButton
        icon="download-cloud"
        label={copy ? text.states[lookOf(copy).name] : text.save}
        onPress={() => setOpen(true)}
      />
      {copy && (
        <View
          aria-hidden
          className="absolute inset-0"
          style={{ pointerEvents: "none" }}
        >
          <Badge copy={copy} />
        </View>
      )}
      <Sheet visible={open} title={text.title} onClose={() => setOpen(false)}>
        {copy ? (
          <CopyStatus checkId={checkId} copy={copy} onSave={save} />
        ) : (
          <CopyContents checkId={checkId} onSave={save} />
        )}
      </Sheet>
    </View>
  );
});
