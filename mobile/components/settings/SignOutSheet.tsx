import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { useWords } from "@/hooks/useWords";
import { signOut } from "@/services/session";
import { tickQueue } from "@/services/ticks";
import { pendingIn } from "@/services/ticks/change";
import { countUnsentFiles, outboxes } from "@/services/uploads/outbox";

interface Props {
  visible: boolean;
  onClose: () => void;
  /** The user means to come back to this screen under another address. */
  toSwitch?: boolean;
}

export function SignOutSheet({
  visible,
  onClose,
  toSwitch,
}: Props): ReactElement {
  const text = useWords().settings;
  const unsent = useStore(tickQueue.changes, (all) => pendingIn(all).length);
  const files = useStore(outboxes, countUnsentFiles);
  return (
    <Sheet visible={visible} title={text.signOutTitle} onClose={onClose}>
      {unsent > 0 && (
        <Banner
          announce
          icon="upload-cloud"
          tone="waiting"
          title={text.unsentTicks({ count: unsent })}
          message={text.unsentTicksHint}
        />
      )}
      {files > 0 && (
        <Banner
          announce
          icon="file-text"
          tone="waiting"
          title={text.unsentFiles({ count: files })}
          message={text.unsentFilesHint}
        />
      )}
      <Text tone="muted" className="mb-1">
        {text.signOutHint}
      </Text>
      <Button
        label={unsent + files > 0 ? text.signOutAnyway : text.signOut}
        onPress={() => {
          onClose();
          void signOut(toSwitch ? { reason: "switch" } : undefined);
        }}
      />
      <Button variant="secondary" label={text.staySignedIn} onPress={onClose} />
    </Sheet>
  );
}
