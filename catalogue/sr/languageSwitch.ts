import type { Topic } from "../words";

export const languageSwitch: Topic<"languageSwitch"> = {
  title: "Језик",
  choose: "Језик: {name}",
  ofDevice: "Језик уређаја",
  notLoaded: "Учитавање језика није успело. Проверите везу и покушајте поново.",
};
