import type { Topic } from "../words";

export const dataExport: Topic<"dataExport"> = {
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
