import type { Topic } from "../words";

export const offline: Topic<"offline"> = {
  title: "Copie offline",
  save: "Salvați pentru acces offline",
  purpose:
    "Păstrați pe acest dispozitiv tot ce citează raportul, pentru a-l citi fără conexiune.",
  parts: { page: "Pagini citate", excerpt: "Fragmente", pdf: "Raport PDF" },
  estimate: "Dimensiune estimată: {size}",
  states: {
    saving: "Se salvează pentru acces offline",
    saved: "Salvat pentru acces offline",
    incomplete: "Copia offline nu este completă",
  },
  progress: "{percent}% · {size} până acum",
  size: "{size} pe acest dispozitiv",
  hints: {
    saving:
      "Puteți citi în continuare. Lăsați aplicația deschisă până la final.",
    saved:
      "Dacă verificatorul corectează raportul, copia se actualizează când folosiți din nou aplicația cu conexiune.",
    connection:
      "Nu există conexiune. Salvarea continuă automat când revine conexiunea.",
    storage:
      "Dispozitivul nu a putut stoca totul. Eliberați spațiu, apoi încercați din nou.",
    server:
      "O parte nu a putut fi încărcată. Încercați din nou în câteva clipe.",
    browser:
      "Acest browser nu a stocat aplicația. Lăsați fila deschisă pentru a citi raportul fără conexiune.",
  },
  leftOut: {
    one: "{count} element lipsește, deoarece nu poate fi deschis nici online.",
    few: "{count} elemente lipsesc, deoarece nu pot fi deschise nici online.",
    other:
      "{count} de elemente lipsesc, deoarece nu pot fi deschise nici online.",
  },
  stop: "Opriți și eliminați",
  remove: "Eliminați de pe acest dispozitiv",
};
