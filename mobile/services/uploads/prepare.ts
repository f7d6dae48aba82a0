import {
  ACCEPTED_TYPES,
  extensionOf,
  MAX_UPLOAD_BYTES,
  refusalOfExtension,
} from "@bidcheck/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { checksum } from "@/utils/checksum";
import { type FileKind, kindOf } from "./fileKind";
import { onWhite } from "./onWhite";
import { pickedFiles } from "./pickedFiles";
import { Refusal } from "./refusal";

const JPEG_QUALITY = 0.85;
const PHOTO_EXTENSION = /\.(jpe?g|hei[cf])$/i;

export interface Picked {
  uri: string;
  name: string;
  /** From the camera or the photo library, whatever its name. */
  photo?: boolean;
}

export interface Prepared {
  /** Made from its name and content, so it is the same whenever the file is picked. */
  id: string;
  uri: string;
  name: string;
  sizeBytes: number;
  isPicture: boolean;
}

/** Writing the pixels anew turns them upright and leaves the location behind. */
async function reencode(
  { uri, name }: Picked,
  kind?: FileKind,
): Promise<Picked> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // JPEG has no transparency, so a PNG that cannot be laid on white stays a PNG.
    const flat = kind === "jpeg" || (await onWhite(context));
    const asPng = kind === "png" && !flat;
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({
        format: asPng ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      })
      .finally(() => image.release());
    const stem = name.replace(/\.[a-z]+$/i, "");
    return { uri: saved.uri, name: `${stem}.${asPng ? "png" : "jpg"}` };
  } catch {
    throw new Refusal("unreadable_photo");
  } finally {
    context.release();
    pickedFiles.discard(uri);
  }
}

/** The name counts only where the content leaves a doubt. What is still in doubt is left to the server. */
function refuseOtherTypes(name: string, kind?: FileKind): void {
  const extension = extensionOf(name);
  const isOther = kind
    ? kind === "zip" && refusalOfExtension(extension) !== "other_type"
    : /^(?!\d+$)[a-z\d]+$/.test(extension) && !ACCEPTED_TYPES[extension];
  if (isOther) throw new Refusal(refusalOfExtension(extension));
}

async function measure(uri: string): Promise<number> {
  const size = await pickedFiles.sizeOf(uri);
  if (size === 0) throw new Refusal("empty");
  if (size > MAX_UPLOAD_BYTES) throw new Refusal("too_large", size);
  return size;
}

/** The file as it will be sent. A picker's word on size and type is not taken. A refused file is discarded. */
export async function prepare(picked: Picked): Promise<Prepared> {
  const kind = await kindOf(picked.uri);
  const isPhoto =
    picked.photo ||
    (kind
      ? kind === "jpeg" || kind === "heic"
      : PHOTO_EXTENSION.test(picked.name));
  const { uri, name } = isPhoto ? await reencode(picked, kind) : picked;
  try {
    if (!isPhoto) refuseOtherTypes(name, kind);
    const sizeBytes = await measure(uri);
    const isPicture = isPhoto || kind === "png";
    const id = [
      checksum(new TextEncoder().encode(name.normalize())),
      sizeBytes,
      await pickedFiles.checksumOf(uri),
    ].join("-");
    return { id, uri, name: name.normalize(), sizeBytes, isPicture };
  } catch (error) {
    pickedFiles.discard(uri);
    throw error;
  }
}
