import { type ReactElement, useState } from "react";
import type { RequestAddress } from "@/api/endpoints/documents";
import { Button } from "@/components/common/Button";
import { Group, Row } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { useWords } from "@/hooks/useWords";
import { openSystemSettings } from "@/services/systemSettings";
import { gather } from "@/services/uploads/gather";
import { asPhoto, pickDocuments, pickPhotos } from "@/services/uploads/pickers";
import { useCameraPermissions } from "./Camera";
import { Viewfinder } from "./Viewfinder";

export function Sources({ to }: { to: RequestAddress }): ReactElement {
  const { upload: text, notifications } = useWords();
  const [, requestCamera] = useCameraPermissions({ get: false });
  const [sheet, setSheet] = useState<"camera" | "denied">();
  const close = (): void => setSheet(undefined);

  async function openCamera(): Promise<void> {
    const permission = await requestCamera().catch(() => undefined);
    setSheet(permission?.granted ? "camera" : "denied");
  }

  return (
    <>
      <Group title={text.add} footnote={text.limits}>
        <Row
          icon="file-plus"
          label={text.chooseFile}
          hint={text.chooseFileHint}
          onPress={() => gather(to, pickDocuments)}
        />
        <Row
          icon="camera"
          label={text.takePhoto}
          hint={text.takePhotoHint}
          onPress={openCamera}
        />
        <Row
          icon="image"
          label={text.choosePhotos}
          onPress={() => gather(to, pickPhotos)}
        />
      </Group>

      <Sheet
        visible={sheet === "camera"}
        title={text.takePhoto}
        onClose={close}
      >
        <Viewfinder
          onUse={(uri) => {
            close();
            void gather(to, async () => [asPhoto(uri)]);
          }}
        />
      </Sheet>

      <Sheet
        visible={sheet === "denied"}
        title={text.cameraDenied}
        onClose={close}
      >
        <Text tone="muted" className="mb-1">
          {text.cameraDeniedHint}
        </Text>
        <Button
          icon="settings"
          label={notifications.openSettings}
          onPress={() => {
            close();
            void openSystemSettings();
          }}
        />
      </Sheet>
    </>
  );
}
