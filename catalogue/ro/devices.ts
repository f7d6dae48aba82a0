import type { Topic } from "../words";

export const devices: Topic<"devices"> = {
  title: "Dispozitive conectate",
  rowHint: "Deconectați de aici un telefon sau un calculator",
  thisDevice: "Acest dispozitiv",
  others: "Alte dispozitive",
  clients: {
    app: "Aplicația pentru iPhone",
    web: "Browser web",
    unknown: "Aplicație sau browser",
  },
  browserOn: "{browser} pe {system}",
  since: "Conectare: {when}",
  lastUsed: "Ultima utilizare: aprox. {when}",
  signOut: "Deconectați",
  signOutSpoken: "Deconectați: {client}, conectare: {since}",
  confirmTitle: "Deconectați acel dispozitiv?",
  confirmHint:
    "Pierde accesul imediat și are nevoie de un cod nou pentru a se reconecta. Aici rămâneți în cont.",
  unconfirmed: "Încă neconfirmat",
  unconfirmedHint:
    "Este posibil să fi rămas conectat. Reîncercăm cât timp aplicația este deschisă.",
  signedOut: "Dispozitivul a fost deconectat.",
  noOthers: "Niciun alt dispozitiv nu este conectat",
  footnote:
    "Dispozitivul pierde accesul imediat și își șterge copiile offline când ajunge din nou online. Oricine vă poate citi e-mailurile se poate conecta din nou.",
};
