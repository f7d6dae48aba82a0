import type { ReactElement } from "react";
import { Row } from "@/components/common/Row";
import { Toggle } from "@/components/common/Toggle";
import { strings } from "@/constants/strings";
import {
  askPermission,
  usePush,
  useSetPushWanted,
} from "@/hooks/queries/usePush";
import { openSystemSettings } from "@/services/systemSettings";

/** On only when the account wants notifications and the system allows them. */
export function NotificationsRow(): ReactElement {
  const text = strings.notifications;
  const { gateway, wanted, permission } = usePush();
  const change = useSetPushWanted();
  const chosen = change.isPending ? change.variables : wanted;

  function toggle(on: boolean): void {
    if (on !== wanted) change.mutate(on);
    if (on && permission === "undetermined") void askPermission(gateway);
    // iOS prompts only once.
    if (on && permission === "denied") void openSystemSettings();
  }

  return (
    <Row
      icon="bell"
      label={text.title}
      hint={permission === "denied" ? text.deniedRowHint : text.hint}
      trailing={
        <Toggle
          label={text.title}
          value={Boolean(chosen) && permission === "granted"}
          disabled={wanted === undefined || change.isPending}
          onChange={toggle}
        />
      }
    />
  );
}
