// The pickers, camera, re-encoder, viewer and share sheet. Each leaves its copies where the real one does.
const { randomUUID } = require("node:crypto");
const { File, putFile } = require("./fakeFiles");
const { phone } = require("./phone");

const cached = (folder, bytes) =>
  putFile(`Library/Caches/${folder}`, randomUUID(), bytes);
/** No native module answers within the tap that called it. */
const aMoment = () => new Promise((resolve) => setTimeout(resolve, 30));
const answer = (assets) =>
  assets.length > 0 ? { assets } : { canceled: true, assets: null };

exports.documentPicker = () => {
  let picking = false;
  return {
    async getDocumentAsync() {
      if (picking) throw new Error("Different document picking in progress");
      picking = true;
      const chosen = phone.toPick.splice(0);
      await aMoment();
      picking = false;
      return answer(
        chosen.map(({ name, bytes }) => {
          putFile("tmp/com.example.bidchecker-Inbox", name, bytes);
          return { name, uri: cached("DocumentPicker", bytes) };
        }),
      );
    },
  };
};

exports.imagePicker = () => {
  let latest;
  return {
    async launchImageLibraryAsync() {
      const call = {};
      latest = call;
      await aMoment();
      // A call made while the picker is up takes the first one's place.
      if (latest !== call) return new Promise(() => {});
      const chosen = phone.toPick.splice(0);
      await phone.photosDelivered;
      return answer(
        chosen.map(({ name, bytes }) => ({
          fileName: name,
          uri: cached("ImagePicker", bytes),
        })),
      );
    },
  };
};

const FIRST_BYTES = {
  jpeg: "ffd8ffe0",
  png: "89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c4890000000049444154",
};

/** Its result is a picture's first bytes, then a note of what it was asked to do. As on iOS, it has no `extent`. */
exports.imageManipulator = () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate: (uri) => ({
      release() {},
      async renderAsync() {
        await aMoment();
        const source = new File(uri).bytesSync().subarray(0, 40);
        return {
          release() {},
          async saveAsync({ format, compress }) {
            const bytes = Buffer.concat([
              Buffer.from(FIRST_BYTES[format], "hex"),
              Buffer.from(`${format} ${compress} of ${source}`),
            ]);
            return { uri: cached("ImageManipulator", bytes) };
          },
        };
      },
    }),
  },
});

exports.keepAwake = () => ({
  activateKeepAwakeAsync: async (tag) => void phone.awake.add(tag),
  deactivateKeepAwake: async (tag) => void phone.awake.delete(tag),
});

exports.camera = () => {
  const { useEffect, useImperativeHandle } = require("react");
  let shots = 0;
  return {
    useCameraPermissions: () => [
      null,
      async () => ({ granted: phone.cameraAllowed }),
    ],
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({
          uri: cached("Camera", `shot ${++shots}`),
        }),
      }));
      useEffect(() => void onCameraReady(), []);
      return null;
    },
  };
};

/** The user taps a destination in the open share sheet. Only now is the file read. */
exports.tapDestination = (uri = phone.shared.at(-1).uri) => {
  const file = new File(uri);
  phone.shared.push({ uri, name: file.name, bytes: file.bytesSync() });
};

/** It resolves after the first destination, also if that was cancelled and the sheet is still open. */
exports.sharing = () => ({
  shareAsync: async (uri) => exports.tapDestination(uri),
});
