import { LogOut } from "lucide-react";
import type { ReactElement } from "react";
import { useWords } from "@/hooks/useWords";
import { signOut } from "@/services/signOut";
import { IconButton } from "./IconButton";

export function SignOutButton(): ReactElement {
  return (
    <IconButton
      icon={LogOut}
      label={useWords().desk.signOut}
      onPress={signOut}
    />
  );
}
