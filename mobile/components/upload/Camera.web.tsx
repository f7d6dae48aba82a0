// In a browser the library cannot ask for a size, and so gets 640×480, at which no form can be read.
import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from "react";

/** More than any camera has, so that each gives its most. */
const SIDE = { ideal: 8_192 };

async function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment", width: SIDE, height: SIDE },
  });
}

function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Rejects when it is denied. */
async function askForCamera(): Promise<{ granted: boolean }> {
  closeCamera(await openCamera());
  return { granted: true };
}

export function useCameraPermissions(): [null, typeof askForCamera] {
  return [null, askForCamera];
}

async function pictureOf(
  video: HTMLVideoElement | null,
): Promise<{ uri: string }> {
  if (!video) throw new Error("The camera is closed");
  const canvas = document.createElement("canvas");
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext("2d")?.drawImage(video, 0, 0);
  const picture = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", 1),
  );
  if (!picture) throw new Error("The camera gave no picture");
  return { uri: URL.createObjectURL(picture) };
}

interface Props {
  ref: Ref<{ takePictureAsync(): Promise<{ uri: string }> }>;
  onCameraReady: () => void;
  onMountError: () => void;
}

export function CameraView({
  ref,
  onCameraReady,
  onMountError,
}: Props): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    takePictureAsync: () => pictureOf(video.current),
  }));

  const fail = useEffectEvent(onMountError);
  useEffect(() => {
    const opening = openCamera();
    opening.then((stream) => {
      if (video.current) video.current.srcObject = stream;
    }, fail);
    return () => void opening.then(closeCamera, () => {});
  }, []);

  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted
      onPlaying={onCameraReady}
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  );
}
