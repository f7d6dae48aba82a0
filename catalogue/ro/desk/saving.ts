import type { Topic } from "../../words";

export const saving: Topic<"saving"> = {
  savesItself: "Ciorna se salvează automat",
  underWay: "Se salvează…",
  saved: "Salvat. Ofertantul nu vede ciorna.",
  asPublished: "Versiunea {revision}, așa cum o vede ofertantul",
  notConfirmed: "Este posibil ca ultimele modificări să nu fie salvate",
  willRetry:
    "Lăsați fila deschisă și continuați. Se salvează imediat ce serverul răspunde.",
  news: {
    discarded:
      "S-a renunțat la ciornă din altă parte. Istoricul arată cine a făcut-o.",
    published: "Publicat. Ofertantul poate citi acum raportul.",
    reportChanged:
      "Raportul a fost publicat sau corectat între timp din altă parte. Îl vedeți acum împreună cu eventualele dumneavoastră modificări.",
    draftChanged:
      "Această ciornă este modificată și din altă parte. Vedeți și acele modificări.",
  },
  changedBy: "Modificată de {name}.",
  understood: "Am înțeles",
  leaveTitle: "Plecați cu text nesalvat?",
  leaveHint:
    "Serverul nu a confirmat ultimele modificări. Dacă plecați, se pot pierde.",
  leave: "Plecați",
  stay: "Rămâneți",
};
