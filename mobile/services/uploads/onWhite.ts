import type { ImageManipulatorContext } from "expo-image-manipulator";

/** Lays the picture on white, and says whether it could. On iOS the library has no way to. */
export async function onWhite(_: ImageManipulatorContext): Promise<boolean> {
  return false;
}
