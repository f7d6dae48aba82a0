import type { Words } from "@bidcheck/catalogue";
import type { SignedInDevice } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { type IconName, IconTile } from "@/components/common/Icon";
import { Hint, Text } from "@/components/common/Text";
import { useDeviceSignOut } from "@/hooks/queries/useSignedInDevices";
import { useLargeText } from "@/hooks/useLargeText";
import { useOnline } from "@/hooks/useOnline";
import { useWords } from "@/hooks/useWords";
import { formatDateTime, formatMoment } from "@/utils/dates";

const ICONS: Record<keyof Words["devices"]["clients"], IconName> = {
  app: "smartphone",
  web: "monitor",
  unknown: "help-circle",
};

interface Props {
  device: SignedInDevice;
  /** This device signs out like anywhere else, with a warning of unsent work. */
  onSignOutHere: () => void;
}

export function DeviceRow({ device, onSignOutHere }: Props): ReactElement {
  const words = useWords();
  const text = words.devices;
  const online = useOnline();
  const large = useLargeText();
  const signOut = useDeviceSignOut(device.id);
  const client = device.client ?? "unknown";
  const since = formatDateTime(words, device.createdAt);
  return (
    <View className="gap-1 px-4 pt-3 pb-1">
      <View className={large ? "gap-1" : "flex-row items-center gap-3"}>
        <IconTile name={ICONS[client]} />
        <View className={`gap-0.5 ${large ? "" : "flex-1"}`}>
          <Text variant="label">{text.clients[client]}</Text>
          <Hint>{text.since({ when: since })}</Hint>
          {!device.current && (
            <Hint>
              {text.lastUsed({ when: formatMoment(words, device.lastUsedAt) })}
            </Hint>
          )}
        </View>
      </View>
      {signOut.unconfirmed && (
        <View className="pt-1">
          <Banner
            announce
            icon="clock"
            tone="waiting"
            title={text.unconfirmed}
            message={text.unconfirmedHint}
          />
        </View>
      )}
      <View className={`items-start ${large ? "-ml-4" : "pl-8"}`}>
        <Button
          variant="quiet"
          icon="log-out"
          label={text.signOut}
          spokenLabel={text.signOutSpoken({
            client: text.clients[client],
            since,
          })}
          disabled={!online && !device.current && !signOut.busy}
          busy={signOut.busy}
          onPress={device.current ? onSignOutHere : signOut.start}
        />
      </View>
    </View>
  );
}
