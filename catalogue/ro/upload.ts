import { MAX_FILES_PER_REQUEST, MAX_UPLOAD_MB } from "@bidcheck/contract";
import type { Topic } from "../words";

export const upload: Topic<"upload"> = {
  title: "Încărcare",
  add: "Adăugați",
  chooseFile: "Alegeți un fișier",
  chooseFileHint: "PDF, DOCX, XLSX, JPG sau PNG",
  takePhoto: "Faceți o fotografie",
  takePhotoHint: "Pentru un formular semnat",
  choosePhotos: "Biblioteca de poze",
  limits: `Cel mult ${MAX_FILES_PER_REQUEST} de fișiere, fiecare de până la ${MAX_UPLOAD_MB} MB. Adăugați toate paginile înainte de a trimite.`,
  photoName: "Fotografie {stamp}",
  preparing: "Se pregătește…",

  notAdded: "Fișierul {name} nu a fost adăugat",
  leftOut: {
    one: "{count} fișier a fost omis. Vedeți mai sus de ce.",
    few: "{count} fișiere au fost omise. Vedeți mai sus de ce.",
    other: "{count} de fișiere au fost omise. Vedeți mai sus de ce.",
  },
  tooLarge: `Fișierul depășește ${MAX_UPLOAD_MB} MB. Comprimați-l sau împărțiți-l în mai multe părți.`,
  tooLargeAt: `Fișierul depășește ${MAX_UPLOAD_MB} MB (are {size}). Comprimați-l sau împărțiți-l în mai multe părți.`,
  lost: "Fișierul {name} nu a ajuns",
  lostHint:
    "Aplicația a fost închisă înainte de trimitere. Alegeți din nou fișierul.",
  dismiss: "Renunțați la el",
  alreadyAdded: "Fișierul {name} este deja în listă.",
  alreadyReceived:
    "Fișierul {name} a fost deja primit. Pentru a-l înlocui, ștergeți-l mai întâi.",
  unreadable: "Fișierul nu a putut fi citit. Alegeți-l din nou.",
  unreadablePhoto: "Imaginea nu a putut fi citită. Salvați fotografia ca JPG.",
  pickerFailed:
    "Fișierele sau fotografiile nu au putut fi deschise. Reîncercați.",

  toSend: "De trimis",
  received: "Primite",
  remove: "Eliminați {name}",
  progressOf: "Se trimite {name}",
  percentOf: "{percent}% din {size}",
  send: "Trimiteți",
  sendFiles: {
    one: "Trimiteți {count} fișier",
    few: "Trimiteți {count} fișiere",
    other: "Trimiteți {count} de fișiere",
  },
  finish: "Am trimis tot",
  finishWithout: "Încheiați fără fișierele lipsă",
  sendAnyway: "Trimiteți oricum",
  lastTap:
    "Mai este un pas: verificatorul așteaptă până confirmați că ați trimis tot.",
  problems: {
    locked: "Acest PDF este protejat cu parolă.",
    damaged: "Fișierul este deteriorat sau incomplet.",
  },
  problemHint:
    "Este posibil ca verificatorul să nu poată deschide unul dintre aceste fișiere. Ștergeți-l și adăugați o copie bună sau trimiteți-l oricum.",
  notConfirmed:
    "Fișierele au ajuns, dar serverul nu a confirmat ultimul pas. Reîncercați.",
  unfinished:
    "O încărcare nu s-a finalizat. Deschideți verificarea pentru a o încheia.",
  unfinishedAndClosed:
    "O încărcare nu s-a finalizat, iar solicitarea a fost între timp închisă.",
  previewOf: "Previzualizare: {name}",
  sending: "Se trimite…",
  sendingHint: "Țineți aplicația deschisă.",
  refusedHint: "Un fișier a fost refuzat. Eliminați-l, apoi trimiteți din nou.",
  sent: "S-a trimis. Solicitarea este îndeplinită.",

  fulfilled: "Această solicitare este îndeplinită",
  arrived: {
    one: "Până atunci a ajuns {count} fișier.",
    few: "Până atunci au ajuns {count} fișiere.",
    other: "Până atunci au ajuns {count} de fișiere.",
  },
  noneArrived: "Nu a ajuns niciun fișier pentru această solicitare.",
  fileRemoved: "Fișierul acestei solicitări a fost șters.",
  closed: "Verificatorul nu mai are nevoie de acest document.",
  notSent: "Netrimise",
  backToCheck: "Înapoi la verificare",

  sentFile: "Fișier",
  openHint: "Deschide fișierul",
  save: { web: "Descărcați fișierul", app: "Partajați sau salvați fișierul" },
  downloading: "Se descarcă fișierul",
  notDownloaded: "Fișierul nu a fost descărcat",
  noViewer: "Fișierul nu poate fi afișat aici",
  noViewerHint: "Descărcați-l pentru a-l deschide în alt program.",
  download: "Descărcați",

  cameraDenied: "Accesul la cameră este dezactivat",
  cameraDeniedHint:
    "Bid Checker are nevoie de cameră pentru a fotografia un formular semnat. Permiteți accesul în configurările sistemului sau alegeți un fișier.",
  cameraHint: "Încadrați toată pagina, inclusiv semnătura.",
  cameraFailed:
    "Camera nu a făcut fotografia. Reîncercați sau alegeți un fișier.",
  shutter: "Fotografiați",
  photoTaken: "Fotografia făcută",
  usePhoto: "Folosiți fotografia",
  retake: "Refaceți",
};
