import { MAX_FILES_PER_REQUEST, MAX_UPLOAD_BYTES } from "@bidcheck/contract";
import { counted } from "@/utils/counted";
import { formatSize } from "@/utils/formatSize";

const LIMIT = formatSize(MAX_UPLOAD_BYTES);

export const upload = {
  title: "Upload",
  add: "Add",
  chooseFile: "Choose file",
  chooseFileHint: "PDF, DOCX, XLSX, JPG or PNG",
  takePhoto: "Take photo",
  takePhotoHint: "For a signed form",
  choosePhotos: "Photo library",
  limits: `Up to ${MAX_FILES_PER_REQUEST} files of ${LIMIT} each. Add every page before you send.`,
  photoName: (stamp: string): string => `Photo ${stamp}`,
  preparing: "Preparing…",

  notAdded: (name: string): string => `${name} was not added`,
  leftOut: (count: number): string =>
    `${counted(count, "file was", "files were")} left out. See why above.`,
  tooLarge: (bytes: number): string =>
    `This file is larger than ${LIMIT}${formatSize(bytes) === LIMIT ? "" : ` (${formatSize(bytes)})`}. Compress it, or split it into parts.`,
  lost: (name: string): string => `${name} did not arrive`,
  lostHint: "The app was closed before it was sent. Choose it again.",
  dismiss: "Leave it out",
  alreadyAdded: (name: string): string => `${name} is already in the list.`,
  alreadyReceived: (name: string): string =>
    `${name} has already been received. To replace it, delete it first.`,
  unreadable: "This file could not be read. Choose it again.",
  unreadablePhoto: "This picture could not be read. Save the photo as JPG.",
  pickerFailed: "That could not be opened. Try again.",

  toSend: "To send",
  received: "Received",
  remove: (name: string): string => `Remove ${name}`,
  progressOf: (name: string): string => `Sending ${name}`,
  percentOf: (percent: number, size: string): string =>
    `${percent}% of ${size}`,
  send: (count: number): string =>
    count > 0 ? `Send ${counted(count, "file")}` : "Send",
  finish: "That's everything",
  finishWithout: "Finish without the missing files",
  sendAnyway: "Send anyway",
  lastTap:
    "One tap is left: the reviewer waits until you say that this is everything.",
  problems: {
    locked: "This PDF is locked with a password.",
    damaged: "This file is damaged or cut off.",
  },
  problemHint:
    "The reviewer may not be able to open a file. Delete it and add a good copy, or send it anyway.",
  notConfirmed:
    "Your files arrived, but the server has not confirmed the last step. Try again.",
  unfinished: "An upload did not finish. Open the check to complete it.",
  previewOf: (name: string): string => `Preview of ${name}`,
  sending: "Sending…",
  sendingHint: "Keep the app open.",
  refusedHint: "A file was refused. Remove it, then send again.",
  sent: "Sent. The request is fulfilled.",

  fulfilled: "This request is fulfilled",
  arrived: (count: number): string =>
    count > 0
      ? `${counted(count, "file")} arrived before that.`
      : "No file arrived for this request.",
  fileRemoved: "The file for this request was removed.",
  closed: "The reviewer no longer needs this document.",
  notSent: "Not sent",
  backToCheck: "Back to the check",

  sentFile: "File",
  openHint: "Opens the file",
  noViewer: "This browser cannot show this file",
  noViewerHint: "Download it to open it in another program.",
  download: "Download",

  cameraDenied: "Camera access is off",
  cameraDeniedHint:
    "Bid Checker needs the camera to photograph a signed form. Allow it in the system settings, or choose a file instead.",
  cameraHint: "Fit the whole page in the frame, with the signature.",
  cameraFailed: "The camera gave no picture. Try again, or choose a file.",
  shutter: "Take picture",
  photoTaken: "The photo you took",
  usePhoto: "Use photo",
  retake: "Retake",
};
