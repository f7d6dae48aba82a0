import type { Translation } from "../compile";
import type * as en from "../en/devices";

export const devices: Translation<typeof en.devices> = {
  title: "Пријављени уређаји",
  rowHint: "Одавде одјавите телефон или рачунар",
  thisDevice: "Овај уређај",
  others: "Други уређаји",
  clients: {
    app: "Апликација за iPhone",
    web: "Веб-прегледач",
    unknown: "Апликација или прегледач",
  },
  since: "Пријава: {when}",
  lastUsed: "Последње коришћење: око {when}",
  signOut: "Одјави",
  signOutSpoken: "Одјави: {client}, пријава: {since}",
  unconfirmed: "Још није потврђено",
  unconfirmedHint:
    "Можда је и даље пријављен. Покушавамо док год је апликација отворена.",
  signedOut: "Уређај је одјављен.",
  noOthers: "Ниједан други уређај није пријављен",
  footnote:
    "Уређај одмах губи приступ, а сачуване копије брише када се следећи пут повеже. Свако ко може да чита вашу пошту може поново да се пријави.",
};
