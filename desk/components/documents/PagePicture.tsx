import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { useWords } from "@/hooks/useWords";

interface Props {
  picture: Blob | undefined;
  /** In the screen's own pixels. */
  width: number;
  onAspect(aspect: number): void;
}

/** A canvas, because a browser keeps the decoded pixels of an <img> long after it is gone. */
export function PagePicture({ picture, width, onAspect }: Props): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { finding } = useWords();
  const [hasFailed, setFailed] = useState(false);
  const report = useEffectEvent(onAspect);

  useEffect(() => {
    if (!picture) return;
    let isWanted = true;
    createImageBitmap(picture, {
      resizeWidth: width,
      resizeQuality: "high",
    }).then(
      (bitmap) => {
        const { height } = bitmap;
        if (isWanted && canvas.current) {
          Object.assign(canvas.current, { width, height })
            .getContext("2d")
            ?.drawImage(bitmap, 0, 0);
          setFailed(false);
          report(width / height);
        }
        bitmap.close();
      },
      () => setFailed(true),
    );
    return () => {
      isWanted = false;
    };
  }, [picture, width]);

  useEffect(() => {
    const element = canvas.current as HTMLCanvasElement;
    return () => {
      element.width = 0;
    };
  }, []);

  return (
    <>
      {hasFailed && (
        <p className="absolute inset-x-0 top-12 text-center font-semibold">
          {finding.pageUndrawable}
        </p>
      )}
      <canvas ref={canvas} width={0} className="size-full" />
    </>
  );
}
