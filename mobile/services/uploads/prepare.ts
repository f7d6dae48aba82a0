import {
  ACCEPTED_TYPES,
  extensionOf,
  MAX_UPLOAD_BYTES,
  refusalOfExtension,
} from "@bidcheck/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { strings } from "@/constants/strings";
import { pickedFiles } from "./pickedFiles";

const JPEG_QUALITY = 0.85;
const PHOTO_EXTENSION = /\.(jpe?g|hei[cf])$/i;

export interface Picked {
  uri: string;
  name: string;
  /** From the camera or the photo library, whatever its name. */
  photo?: boolean;
}

export interface Prepared {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Its message is a sentence for the user. */
export class Refusal extends Error {}

/** Drawing the pixels anew turns them upright and leaves the location behind. */
async function toJpeg({ uri, name }: Picked): Promise<Picked> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return { uri: saved.uri, name: `${name.replace(/\.[a-z]+$/i, "")}.jpg` };
  } catch {
    throw new Refusal(strings.upload.unreadablePhoto);
  } finally {
    context.release();
    pickedFiles.discard(uri);
  }
}

async function measure({ uri, name }: Picked): Promise<number> {
  // A name without an extension is left to the server, which judges by content.
  const extension = extensionOf(name);
  if (/^[a-z\d]+$/.test(extension) && !ACCEPTED_TYPES[extension]) {
    throw new Refusal(
      strings.errors.fileRefusals[refusalOfExtension(extension)],
    );
  }
  const size = await pickedFiles.sizeOf(uri);
  if (size === 0) throw new Refusal(strings.errors.codes.empty_file);
  if (size > MAX_UPLOAD_BYTES) throw new Refusal(strings.upload.tooLarge(size));
  return size;
}

/** The file as it will be sent. A picker's word on size and type is not taken. A refused file is discarded. */
export async function prepare(picked: Picked): Promise<Prepared> {
  const isPhoto = picked.photo || PHOTO_EXTENSION.test(picked.name);
  const file = isPhoto ? await toJpeg(picked) : picked;
  try {
    const sizeBytes = await measure(file);
    return { uri: file.uri, name: file.name.normalize(), sizeBytes };
  } catch (error) {
    pickedFiles.discard(file.uri);
    throw error;
  }
}
