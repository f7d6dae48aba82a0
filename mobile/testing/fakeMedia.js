// The pickers, camera, re-encoder, viewer and share sheet. Each leaves its copies where the real one does.
const { randomUUID } = require("node:crypto");
const { File, putFile } = require("./fakeFiles");
const { phone } = require("./phone");

const cached = (folder, bytes) =>
  putFile(`Library/Caches/${folder}`, randomUUID(), bytes);
const picked = (toAsset) => {
  const assets = phone.toPick.splice(0).map(toAsset);
  return assets.length > 0 ? { assets } : { canceled: true, assets: null };
};

exports.documentPicker = () => ({
  getDocumentAsync: async () =>
    picked(({ name, bytes }) => {
      putFile("tmp/com.example.bidchecker-Inbox", name, bytes);
      return { name, uri: cached("DocumentPicker", bytes) };
    }),
});

exports.imagePicker = () => ({
  launchImageLibraryAsync: async () =>
    picked(({ name, bytes }) => ({
      fileName: name,
      uri: cached("ImagePicker", bytes),
    })),
});

/** Its result is a JPEG's first bytes, then a note of what it was asked to do. */
exports.imageManipulator = () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri) => ({
      release() {},
      async renderAsync() {
        const source = new File(uri).bytesSync().subarray(0, 40);
        return {
          release() {},
          async saveAsync({ format, compress }) {
            const note = Buffer.from(`${format} ${compress} of ${source}`);
            const jpeg = Buffer.concat([Buffer.from("ffd8ffe0", "hex"), note]);
            return { uri: cached("ImageManipulator", jpeg) };
          },
        };
      },
    }),
  },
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

exports.sharing = () => ({
  async shareAsync(uri) {
    const file = new File(uri);
    phone.shared.push({ name: file.name, bytes: file.bytesSync() });
  },
});

exports.linking = () => ({
  openSettings: async () => void phone.settingsOpened++,
});
