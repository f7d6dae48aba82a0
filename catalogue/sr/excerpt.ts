import type { Topic } from "../words";

export const excerpt: Topic<"excerpt"> = {
  title: "Одломак",
  found: "Цитат је пронађен у документу",
  foundInCell: "Цитат је пронађен у ћелији {cell}",
  pageUnchecked:
    "Word документи немају сталне стране, па је број стране навео стручњак и он није проверен.",
  cell: "Лист {sheet}, ћелија {cell}",
  places: {
    body: "У тексту",
    header: "У заглављу стране",
    footer: "У подножју стране",
    note: "У фусноти или ендноти",
    text_box: "У оквиру за текст",
    sheet: "У радном листу",
  },
  spokenCell: "Ћелија {address}: {text}",
  spokenQuote: "Садржи цитат: {text}",
  spokenStruck: "(прецртано: {text})",
  moreColumns: "Превуците бочно да видите остале колоне",
  leftOut: "Неки редови су изостављени",
  offline: "За први приказ одломка потребна је веза са интернетом.",
  failed: "Учитавање одломка није успело.",
};
