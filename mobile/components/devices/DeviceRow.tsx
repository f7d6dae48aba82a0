import type { Words } from "@bidcheck/catalogue";
import type { SignedInDevice } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { type IconName, IconTile } from "@/components/common/Icon";
import { Sheet } from "@/components/common/Sheet";
import { Hint, Text } from "@/components/common/Text";
import { useDeviceSignOut } from "@/hooks/queries/useSignedInDevices";
import { useLargeText } from "@/hooks/useLargeText";
import { useOnline } from "@/hooks/useOnline";
import { useWords } from "@/hooks/useWords";
import { formatDateTime, formatMoment } from "@/utils/dates";

function iconOf({ client, system }: SignedInDevice): IconName {
  if (client === "app" || system === "iOS" || system === "Android")
    return "smartphone";
  return client ? "monitor" : "help-circle";
}

interface Props {
  device: SignedInDevice;
  /** This device signs out like anywhere else, with a warning of unsent work. */
  onSignOutHere: () => void;
}

function nameOf(
  { devices: text }: Words,
  { client, browser, system }: SignedInDevice,
): string {
  const name = browser ?? text.clients[client ?? "unknown"];
  return system ? text.browserOn({ browser: name, system }) : name;
}

function DeviceFacts({ device }: Pick<Props, "device">): ReactElement {
  const words = useWords();
  const text = words.devices;
  const large = useLargeText();
  return (
    <View className={large ? "gap-1" : "flex-row items-center gap-3"}>
      <IconTile name={iconOf(device)} />
      <View className={`gap-0.5 ${large ? "" : "flex-1"}`}>
        <Text variant="label">{nameOf(words, device)}</Text>
        <Hint>
          {text.since({ when: formatDateTime(words, device.createdAt) })}
        </Hint>
        {!device.current && (
          <Hint>
            {text.lastUsed({ when: formatMoment(words, device.lastUsedAt) })}
          </Hint>
        )}
      </View>
    </View>
  );
}

export function DeviceRow({ device, onSignOutHere }: Props): ReactElement {
  const words = useWords();
  const text = words.devices;
  const online = useOnline();
  const large = useLargeText();
  const signOut = useDeviceSignOut(device.id);
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <View className="gap-1 px-4 pt-3 pb-1">
      <DeviceFacts device={device} />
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
            client: nameOf(words, device),
            since: formatDateTime(words, device.createdAt),
          })}
          disabled={!online && !device.current && !signOut.busy}
          busy={signOut.busy}
          onPress={device.current ? onSignOutHere : () => setAsking(true)}
        />
      </View>
      <Sheet visible={asking} title={text.confirmTitle} onClose={close}>
        <DeviceFacts device={device} />
        <Text tone="muted" className="mb-1">
          {text.confirmHint}
        </Text>
        <Button
          label={text.signOut}
          onPress={() => {
            close();
            signOut.start();
          }}
        />
        <Button
          variant="secondary"
          label={words.common.cancel}
          onPress={close}
        />
      </Sheet>
    </View>
  );
}
