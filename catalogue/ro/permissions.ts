import type { Topic } from "../words";

export const permissions: Topic<"permissions"> = {
  camera:
    "Bid Checker folosește camera pentru a fotografia un formular semnat pentru verificarea dumneavoastră.",
  photos:
    "Bid Checker îi trimite verificatorului ofertei dumneavoastră fotografiile pe care le alegeți.",
};
