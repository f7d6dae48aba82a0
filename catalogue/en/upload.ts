import { MAX_FILES_PER_REQUEST, MAX_UPLOAD_MB } from "@bidcheck/contract";

export const upload = {
  title: "Upload",
  add: "Add",
  chooseFile: "Choose file",
  chooseFileHint: "PDF, DOCX, XLSX, JPG or PNG",
  takePhoto: "Take photo",
  takePhotoHint: "For a signed form",
  choosePhotos: "Photo library",
  limits: `Up to ${MAX_FILES_PER_REQUEST} files of ${MAX_UPLOAD_MB} MB each. Add every page before you send.`,
  photoName: "Photo {stamp}",
  preparing: "Preparing…",

  notAdded: "{name} was not added",
  leftOut: {
    one: "{count} file was left out. See why above.",
    other: "{count} files were left out. See why above.",
  },
  tooLarge: `This file is larger than ${MAX_UPLOAD_MB} MB. Compress it, or split it into parts.`,
  tooLargeAt: `This file is larger than ${MAX_UPLOAD_MB} MB ({size}). Compress it, or split it into parts.`,
  lost: "{name} did not arrive",
  lostHint: "The app was closed before it was sent. Choose it again.",
  dismiss: "Leave it out",
  alreadyAdded: "{name} is already in the list.",
  alreadyReceived:
    "{name} has already been received. To replace it, delete it first.",
  unreadable: "This file could not be read. Choose it again.",
  unreadablePhoto: "This picture could not be read. Save the photo as JPG.",
  pickerFailed: "Your files or photos could not be opened. Try again.",

  toSend: "To send",
  received: "Received",
  remove: "Remove {name}",
  progressOf: "Sending {name}",
  percentOf: "{percent}% of {size}",
  send: "Send",
  sendFiles: { one: "Send {count} file", other: "Send {count} files" },
  finish: "That's everything",
  finishWithout: "Finish without the missing files",
  sendAnyway: "Send anyway",
  lastTap:
    "One more step: the reviewer waits until you confirm that you have sent everything.",
  problems: {
    locked: "This PDF is locked with a password.",
    damaged: "This file is damaged or cut off.",
  },
  problemHint:
    "The reviewer may not be able to open one of these files. Delete it and add a good copy, or send it anyway.",
  notConfirmed:
    "Your files arrived, but the server has not confirmed the last step. Try again.",
  unfinished: "An upload did not finish. Open the check to complete it.",
  unfinishedAndClosed:
    "An upload did not finish, and its request is now closed.",
  previewOf: "Preview of {name}",
  sending: "Sending…",
  sendingHint: "Keep the app open.",
  refusedHint: "A file was refused. Remove it, then send again.",
  sent: "Sent. The request is fulfilled.",

  fulfilled: "This request is fulfilled",
  arrived: {
    one: "{count} file arrived before that.",
    other: "{count} files arrived before that.",
  },
  noneArrived: "No file arrived for this request.",
  fileRemoved: "The file for this request was removed.",
  closed: "The reviewer no longer needs this document.",
  notSent: "Not sent",
  backToCheck: "Back to the check",

  sentFile: "File",
  openHint: "Opens the file",
  save: { web: "Download the file", app: "Share or save the file" },
  downloading: "Downloading the file",
  notDownloaded: "The file was not downloaded",
  noViewer: "This file cannot be shown here",
  noViewerHint: "Download it to open it in another program.",
  download: "Download",

  cameraDenied: "Camera access is off",
  cameraDeniedHint:
    "Bid Checker needs the camera to photograph a signed form. Allow it in the system settings, or choose a file instead.",
  cameraHint: "Fit the whole page in the frame, with the signature.",
  cameraFailed:
    "The camera could not take the photo. Try again, or choose a file.",
  shutter: "Take picture",
  photoTaken: "The photo you took",
  usePhoto: "Use photo",
  retake: "Retake",
} as const;
