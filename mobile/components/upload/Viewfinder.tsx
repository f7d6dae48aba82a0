import { type ReactElement, useEffect, useRef, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Hint } from "@/components/common/Text";
import { useWords } from "@/hooks/useWords";
import { pickedFiles } from "@/services/uploads/pickedFiles";
import { CameraView } from "./Camera";

type Phase = "starting" | "ready" | "taking" | "failed";

/** The camera, then the picture to keep or retake. `onUse` takes over the picture's file. */
export function Viewfinder({
  onUse,
}: {
  onUse: (uri: string) => void;
}): ReactElement {
  const text = useWords().upload;
  const camera = useRef<CameraView>(null);
  const used = useRef<string>(undefined);
  const [phase, setPhase] = useState<Phase>("starting");
  const [photo, setPhoto] = useState<string>();

  useEffect(
    () => () => {
      if (photo && photo !== used.current) pickedFiles.discard(photo);
    },
    [photo],
  );

  async function takePicture(): Promise<void> {
    setPhase("taking");
    const picture = await camera.current?.takePictureAsync().catch(() => {});
    setPhoto(picture?.uri);
    setPhase(picture ? "ready" : "failed");
  }

  function keep(uri: string): void {
    // The sheet can still be tapped while it fades out.
    if (used.current) return;
    used.current = uri;
    onUse(uri);
  }

  return (
    <>
      <View className="aspect-[3/4] w-full max-w-80 self-center overflow-hidden rounded-2xl bg-ink">
        <CameraView
          ref={camera}
          style={{ flex: 1 }}
          facing="back"
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setPhase("ready")}
          onMountError={() => setPhase("failed")}
        />
        {photo && (
          <View className="absolute inset-0 bg-ink">
            <Image
              accessible
              accessibilityLabel={text.photoTaken}
              source={{ uri: photo }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
      </View>
      {phase === "failed" && (
        <Banner
          announce
          tone="accent"
          icon="camera-off"
          title={text.cameraFailed}
        />
      )}
      {photo ? (
        <>
          <Button label={text.usePhoto} onPress={() => keep(photo)} />
          <Button
            variant="secondary"
            label={text.retake}
            onPress={() => setPhoto(undefined)}
          />
        </>
      ) : (
        <>
          <View className="min-h-14 justify-center">
            <Hint className="text-center">{text.cameraHint}</Hint>
          </View>
          <Button
            icon="camera"
            label={text.shutter}
            disabled={phase === "starting"}
            busy={phase === "taking"}
            onPress={takePicture}
          />
        </>
      )}
    </>
  );
}
