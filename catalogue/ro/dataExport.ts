import type { Topic } from "../words";

export const dataExport: Topic<"dataExport"> = {
  title: "Descărcarea datelor mele",
  hint: "O arhivă ZIP cu rapoartele, constatările, bifele și fișierele dumneavoastră",
  fileName: "Date Bid Checker {date}.zip",
  downloading: "Se descarcă datele",
  preparing: "Se pregătește…",
  progress: "{received} până acum",
  cancel: "Anulați descărcarea",
  outcomes: {
    failed: "Datele nu au fost descărcate",
    incomplete: "Arhiva descărcată este incompletă",
  },
  faults: {
    interrupted:
      "Conexiunea s-a întrerupt sau serverul nostru nu a putut finaliza descărcarea.",
    noRoom: "Telefonul nu are suficient spațiu liber.",
    notOffered: "Arhiva nu a putut fi oferită pentru salvare.",
  },
  lacksFiles:
    "Serverul nostru nu a găsit unele dintre fișierele dumneavoastră. Ele sunt enumerate într-o notă din arhivă.",
  lacksTicks: {
    one: "Lipsește {count} bifă pe care acest dispozitiv nu a putut-o trimite.",
    few: "Lipsesc {count} bife pe care acest dispozitiv nu le-a putut trimite.",
    other:
      "Lipsesc {count} de bife pe care acest dispozitiv nu le-a putut trimite.",
  },
  problem: "{outcome}. {cause} Apăsați pentru a reîncerca.",
  again: "Descărcați din nou",
};
