import { LogOut } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useWords } from "@/hooks/useWords";
import { saveReviews } from "@/services/reviews";
import { signOut } from "@/services/signOut";
import { IconButton } from "./IconButton";
import { UnsavedDialog } from "./UnsavedDialog";

export function SignOutButton(): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={LogOut}
        label={useWords().desk.signOut}
        onPress={async () =>
          (await saveReviews()) ? signOut() : setAsking(true)
        }
      />
      {isAsking && (
        <UnsavedDialog onStay={() => setAsking(false)} onLeave={signOut} />
      )}
    </>
  );
}
