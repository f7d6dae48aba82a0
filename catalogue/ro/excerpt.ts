import type { Topic } from "../words";

export const excerpt: Topic<"excerpt"> = {
  title: "Fragment",
  found: "Citat găsit în document",
  foundInCell: "Citat găsit în celula {cell}",
  pageUnchecked:
    "Fișierele Word nu au pagini fixe, așa că numărul paginii este cel indicat de verificator și nu este verificat.",
  cell: "Foaia {sheet}, celula {cell}",
  places: {
    body: "În text",
    header: "Într-un antet",
    footer: "Într-un subsol",
    note: "Într-o notă de subsol sau de final",
    text_box: "Într-o casetă de text",
    sheet: "În foaia de calcul",
  },
  spokenCell: "Celula {address}: {text}",
  spokenQuote: "Conține citatul: {text}",
  spokenStruck: "(text tăiat: {text})",
  moreColumns: "Derulați lateral pentru celelalte coloane",
  leftOut: "Unele rânduri sunt omise",
  offline: "Prima afișare a fragmentului necesită conexiune.",
  failed: "Fragmentul nu a putut fi încărcat.",
};
