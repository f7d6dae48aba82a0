import type { Topic } from "../../words";

export const writing: Topic<"writing"> = {
  draft: "Ciornă",
  correction: "Corectură",
  published: "Raport publicat",
  correctHint:
    "Pentru a corecta raportul, modificați, adăugați sau ștergeți o constatare.",
  empty: "Selectați un pasaj pentru a începe o constatare",
  emptyHint:
    "Trageți cu mouse-ul peste cuvinte în document. Fișierul, pagina și citatul se completează automat.",
  newFinding: "Constatare nouă",
  finding: "Constatarea {label}",
  allFindings: "Toate constatările",
  untitled: "Fără titlu",
  category: "Categorie",
  title: "Titlu",
  titleHint: "Ce ați constatat, într-un rând",
  recommendationHint: "Ce trebuie să facă ofertantul",
  done: "Gata",
  moveUp: "Mutați mai sus",
  moveDown: "Mutați mai jos",
  remove: "Ștergeți constatarea",
  deleted: "Șterse",
  bringBack: "Restabiliți: {title}",
  kind: "Ce arată acest pasaj",
  kinds: {
    own: "În ofertă scrie",
    requirement: "Documentația cere",
    also: "Același lucru apare și aici",
  },
  ownHint:
    "Selectați un pasaj din ofertă, alegeți fișierul sau numiți documentul care lipsește.",
  selectMore: "Selectați alt pasaj pentru a adăuga cerința sau încă un loc.",
  typeReference: "Scrieți o cerință sau încă un loc",
  splitOff: "Mutați într-o constatare nouă",
  changePlace: "Schimbați fișierul sau pagina",
  removeCitation: "Eliminați acest pasaj",
  file: "Fișier",
  notAmongFiles: "Nu se află printre fișiere",
  documentName: "Numele documentului",
  documentNameExample: "De exemplu: Certificat fiscal",
  quote: "Citat",
  noQuote: "Fără citat",
  scanWords: "Cuvintele scanate și cum au fost citite",
  compareWithScan:
    "Text citit dintr-o scanare. Comparați fiecare cuvânt cu imaginea și corectați citatul dacă diferă.",
  doubtful: "nesigur",
  confirmScan: "Citatul corespunde imaginii",
  gaps: {
    tooLong: "Text prea lung: scurtați-l",
    contested: "Modificată simultan de două persoane",
    title: "Lipsește titlul",
    document: "Lipsește documentul",
    unconfirmed: "Comparați cu scanarea",
    recommendation: "Lipsește recomandarea",
  },
  contestedHint:
    "Această versiune a fost păstrată separat, deoarece altcineva a modificat, a publicat sau a eliminat între timp constatarea. Comparați-o cu lista și ștergeți ce nu este necesar.",
  keepVersion: "Păstrați această versiune",
  tickedHint:
    "Ofertantul a marcat-o ca remediată. O modificare de fond șterge bifa.",
  keepTick: "Doar o greșeală de scriere: bifa rămâne",
  texts: {
    summary: {
      label: "Concluzie",
      placeholder: "Aprecierea generală, pe care ofertantul o citește prima",
    },
    note: {
      label: "Notă despre corectură",
      placeholder: "Spuneți-i ofertantului ce s-a schimbat și de ce",
    },
  },
};
