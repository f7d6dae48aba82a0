import type { Topic } from "../words";

export const dataExport: Topic<"dataExport"> = {
  title: "Descărcarea datelor mele",
  hint: "O arhivă ZIP cu rapoartele, constatările, bifele și fișierele dumneavoastră",
  fileName: "Date Bid Checker {date}.zip",
  downloading: "Se descarcă datele",
  preparing: "Se pregătește…",
  progress: "{received} până acum",
  cancel: "Anulați descărcarea",
  failed: "Descărcarea nu s-a finalizat, așa că nu s-a salvat nimic.",
  failedHint:
    "Nu s-a finalizat. Verificați conexiunea și spațiul liber, apoi apăsați pentru a reîncerca.",
};
