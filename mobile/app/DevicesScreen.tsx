import type { SignedInDevice } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { QueryState, StaleNotice } from "@/components/common/QueryState";
import { Group, Row } from "@/components/common/Row";
import { Screen } from "@/components/common/Screen";
import { GroupSkeleton } from "@/components/common/Skeleton";
import { DeviceRow } from "@/components/devices/DeviceRow";
import { SignOutSheet } from "@/components/settings/SignOutSheet";
import { useSignedInDevices } from "@/hooks/queries/useSignedInDevices";
import { useSession } from "@/hooks/useSession";
import { useWords } from "@/hooks/useWords";

export function DevicesScreen(): ReactElement {
  const text = useWords().devices;
  const { email } = useSession();
  const devices = useSignedInDevices();
  const [signingOut, setSigningOut] = useState(false);
  const rowOf = (device: SignedInDevice): ReactElement => (
    <DeviceRow
      key={device.id}
      device={device}
      onSignOutHere={() => setSigningOut(true)}
    />
  );
  const others = devices.data?.filter(({ current }) => !current) ?? [];

  return (
    <Screen
      title={text.title}
      subtitle={email}
      onRefresh={devices.refetch}
      notice={<StaleNotice query={devices} />}
    >
      <QueryState query={devices} skeleton={<GroupSkeleton rows={2} />} />
      {devices.data && (
        <>
          <Group title={text.thisDevice}>
            {devices.data.filter(({ current }) => current).map(rowOf)}
          </Group>
          {others.length > 0 ? (
            <Group title={text.others} footnote={text.footnote}>
              {others.map(rowOf)}
            </Group>
          ) : (
            <Group title={text.others}>
              <Row icon="check" tone="done" label={text.noOthers} />
            </Group>
          )}
        </>
      )}
      <SignOutSheet visible={signingOut} onClose={() => setSigningOut(false)} />
    </Screen>
  );
}
