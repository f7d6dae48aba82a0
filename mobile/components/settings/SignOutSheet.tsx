import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { strings } from "@/constants/strings";
import { useUnsentTickCount } from "@/hooks/useUnsentTicks";
import { signOut } from "@/services/session";

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ visible, onClose }: Props): ReactElement {
  const text = strings.settings;
  const unsent = useUnsentTickCount();
  return (
    <Sheet visible={visible} title={text.signOutTitle} onClose={onClose}>
      {unsent > 0 && (
        <Banner
          announce
          icon="upload-cloud"
          tone="waiting"
          title={text.unsentTicks(unsent)}
          message={text.unsentTicksHint}
        />
      )}
      <Text tone="muted" className="mb-1">
        {text.signOutHint}
      </Text>
      <Button
        label={unsent > 0 ? text.signOutAnyway : text.signOut}
        onPress={() => {
          onClose();
          void signOut();
        }}
      />
      <Button variant="secondary" label={text.staySignedIn} onPress={onClose} />
    </Sheet>
  );
}
