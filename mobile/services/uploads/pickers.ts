import { format } from "date-fns/format";
import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { wordsStore } from "@/lib/wordsStore";
import { pickedFiles } from "./pickedFiles";
import type { Picked } from "./prepare";

export function asPhoto(uri: string, name?: string | null): Picked {
  const stamp = format(new Date(), "yyyy-MM-dd HH.mm.ss");
  return {
    uri,
    name: name || wordsStore.getState().upload.photoName({ stamp }),
    photo: true,
  };
}

/** Offers every type: a refusal can say what to do with a .p7s, where a greyed-out file cannot. */
export async function pickDocuments(): Promise<Picked[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  pickedFiles.discardSystemCopies();
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

let choosingPhotos = false;

/** The system's picker shows the library itself, so this needs no permission. */
export async function pickPhotos(): Promise<Picked[]> {
  // A second call would take the first one's place, which is then never answered.
  if (choosingPhotos) return [];
  choosingPhotos = true;
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
  }).finally(() => {
    choosingPhotos = false;
  });
  return (assets ?? []).map(({ uri, fileName }) => asPhoto(uri, fileName));
}
