import type { Translation } from "../compile";
import type * as en from "../en/languageSwitch";

export const languageSwitch: Translation<typeof en.languageSwitch> = {
  title: "Језик",
  choose: "Језик: {name}",
  ofDevice: "Језик уређаја",
  notLoaded: "Учитавање језика није успело. Проверите везу и покушајте поново.",
};
