import type { Topic } from "../words";

export const support: Topic<"support"> = {
  title: "Asistență",
  noCode: "Codul nu a sosit în câteva minute?",
  missingOrder: "Ați comandat o verificare și nu o vedeți?",
  providedBy: "Bid Checker este oferit de {name}",
  writeTo: "Scrieți la {address}",
  legalHeading: "Cine furnizează acest serviciu",
  addressCopied:
    "Nu s-a găsit o aplicație de e-mail, așa că adresa a fost copiată.",
};
