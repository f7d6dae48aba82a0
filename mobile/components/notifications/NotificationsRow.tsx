import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Row } from "@/components/common/Row";
import { Toggle } from "@/components/common/Toggle";
import {
  askPermission,
  pushChange,
  setPushWanted,
  usePush,
} from "@/hooks/queries/usePush";
import { useWords } from "@/hooks/useWords";
import { openSystemSettings } from "@/services/systemSettings";

/** The account's choice alone: it also covers mail, which needs no permission from this phone. */
export function NotificationsRow(): ReactElement {
  const { notifications: text, settings } = useWords();
  const { gateway, wanted, permission } = usePush();
  const { pending, unconfirmed } = useStore(pushChange);
  const chosen = pending ?? wanted;

  function toggle(on: boolean): void {
    if (on !== wanted) void setPushWanted(on);
    if (on && permission === "undetermined") void askPermission(gateway);
  }

  return (
    <>
      <Row
        icon="bell"
        label={text.title}
        hint={unconfirmed ? settings.pushUnconfirmed : text.hint}
        trailing={
          <Toggle
            label={text.title}
            value={Boolean(chosen)}
            disabled={wanted === undefined || pending !== undefined}
            onChange={toggle}
          />
        }
      />
      {chosen && permission === "denied" && (
        <Row
          icon="bell-off"
          tone="waiting"
          label={text.deniedRow}
          hint={text.deniedRowHint}
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
