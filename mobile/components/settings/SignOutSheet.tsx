import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { strings } from "@/constants/strings";
import { signOut } from "@/services/session";

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ visible, onClose }: Props): ReactElement {
  const text = strings.settings;
  return (
    <Sheet visible={visible} title={text.signOutTitle} onClose={onClose}>
      <Text tone="muted" className="mb-1">
        {text.signOutHint}
      </Text>
      <Button
        label={text.signOut}
        onPress={() => {
          onClose();
          void signOut();
        }}
      />
      <Button variant="secondary" label={text.staySignedIn} onPress={onClose} />
    </Sheet>
  );
}
