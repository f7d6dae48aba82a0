import type { Translation } from "../compile";
import type * as en from "../en/permissions";

export const permissions: Translation<typeof en.permissions> = {
  camera:
    "Bid Checker folosește camera pentru a fotografia un formular semnat pentru verificarea dumneavoastră.",
  photos:
    "Bid Checker îi trimite verificatorului ofertei dumneavoastră fotografiile pe care le alegeți.",
};
