import type { Translation } from "../compile";
import type * as en from "../en/dataExport";

export const dataExport: Translation<typeof en.dataExport> = {
  title: "Преузми моје податке",
  hint: "Једна ZIP архива са вашим извештајима, налазима, ознакама и датотекама",
  fileName: "Bid Checker подаци {date}.zip",
  downloading: "Преузимање ваших података",
  preparing: "Припрема…",
  progress: "До сада {received}",
  cancel: "Откажи преузимање",
  failed: "Преузимање није завршено, па ништа није сачувано.",
  failedHint:
    "Није завршено. Проверите везу и слободан простор, па додирните да покушате поново.",
};
