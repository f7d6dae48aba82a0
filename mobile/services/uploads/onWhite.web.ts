import type { ImageManipulatorContext } from "expo-image-manipulator";

/** A canvas writes transparent pixels into a JPEG as black. */
export async function onWhite(
  context: ImageManipulatorContext,
): Promise<boolean> {
  const { width, height, uri } = (await context.renderAsync()) as {
    width: number;
    height: number;
    uri?: string;
  };
  if (uri) URL.revokeObjectURL(uri);
  context.extent({ width, height, backgroundColor: "white" });
  return true;
}
