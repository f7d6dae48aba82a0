import type { Topic } from "../words";

export const terms: Topic<"terms"> = {
  disclaimer:
    "Bid Checker vă ajută să verificați o ofertă și nu constituie consultanță juridică. Dumneavoastră decideți ce depuneți.",
  categories: {
    rejection_risk: {
      name: "Riscuri de respingere",
      nameOfOne: "Risc de respingere",
    },
    to_check: { name: "De verificat", nameOfOne: "De verificat" },
    in_order: { name: "În regulă", nameOfOne: "În regulă" },
  },
  marks: { new: "Nouă", changed: "Modificată" },
  fixed: "Remediată",
  recommendation: "Recomandare",
  authority: "Autoritate contractantă",
  tenderRef: "Numărul anunțului",
  quoteNotChecked: "Citatul nu a putut fi verificat în acest fișier.",
  citations: {
    requirement: "Documentația de atribuire cere",
    own: "În oferta dumneavoastră scrie",
    also: "Același lucru apare și aici",
  },
  markedByReviewer: "Zonă marcată de verificator",
  summary: "Concluzia verificatorului",
  removedFile: "Fișier eliminat de furnizor",
  countries: { RO: "România", RS: "Serbia" },
  tenderTime: { RO: "{when}, ora României", RS: "{when}, ora Serbiei" },
  news: {
    report_ready: "Raportul dumneavoastră este gata.",
    documents_needed: "Sunt necesare documente pentru verificare.",
    refunded: "Comanda dumneavoastră a fost rambursată.",
    report_corrected: "Raportul dumneavoastră a fost corectat.",
    deadline_changed: "Termenul-limită de depunere s-a modificat.",
    deadline_near:
      "Termenul-limită se apropie, iar verificarea are încă puncte nerezolvate.",
  },
  dates: {
    day: "d MMM",
    dayInYear: "d MMM yyyy",
    weekday: "EEEE, d MMM",
    weekdayInYear: "EEEE, d MMM yyyy",
  },
};
