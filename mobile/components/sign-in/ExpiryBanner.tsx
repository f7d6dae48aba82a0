import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { useWords } from "@/hooks/useWords";
import type { UnsentWork } from "@/services/session/stored";
import { countUnsentFiles } from "@/services/uploads/outbox";

interface Props {
  email: string;
  unsent?: UnsentWork;
}

export function ExpiryBanner({ email, unsent }: Props): ReactElement {
  const text = useWords().signIn;
  const { ticks = 0, files = 0 } = unsent ?? {};
  // Picked files wait only while the app stays open.
  const filesWaiting = countUnsentFiles();
  const sentences = [
    ticks > 0 && text.ticksWaiting({ count: ticks }),
    filesWaiting > 0 && text.filesWaiting({ count: filesWaiting }),
    ticks + filesWaiting > 0 ? text.signInAs({ email }) : text.signInAgain,
    files > filesWaiting && text.filesLost({ count: files - filesWaiting }),
  ];
  return (
    <Banner
      announce
      icon="lock"
      tone="progress"
      title={text.expired}
      message={sentences.filter(Boolean).join(" ")}
    />
  );
}
