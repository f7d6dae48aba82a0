import type { Topic } from "../../words";

export const verdicts: Topic<"verdicts"> = {
  checking: "Se verifică citatul…",
  found: "Citat găsit în fișier",
  area: "Zonă marcată în pagină",
  mismatch: "Nu corespunde fișierului",
  unverified: "Citat neverificat",
  bidderIsTold:
    "Poate fi publicat. Ofertantul va vedea că nu a fost verificat.",
  staysAsArea:
    "Se publică neverificat, iar evidențierea rămâne ca zonă marcată.",
  closest: "În fișier scrie: „{text}”",
  takeClosest: "Folosiți acest text",
  takePage: "Folosiți pagina {page}",
  keepUnverified: "Păstrați-l neverificat",
  checkAgain: "Verificați-l",
  problems: {
    unknown_document: "Niciun fișier al verificării nu are acest nume.",
    ambiguous_document: "Mai multe fișiere au acest nume. Alegeți unul.",
    page_missing: "Lipsește numărul paginii.",
    page_out_of_range: "Fișierul nu are această pagină.",
    wrong_page: "Acest text se află pe altă pagină.",
    not_found: "Acest text nu a fost găsit în fișier.",
    no_page_to_mark: "Fișierul nu are o pagină de marcat.",
  },
  reasons: {
    marked_unverified: "Acest citat este păstrat neverificat.",
    no_document: "Fișierul nu face parte din verificare.",
    file_removed: "Fișierul a fost șters.",
    locked: "Fișierul este protejat cu parolă.",
    damaged: "Fișierul este deteriorat.",
    dynamic_form:
      "Fișierul este un formular pe care doar Adobe Reader îl poate afișa.",
    page_missing: "Un citat dintr-o scanare are nevoie de numărul paginii.",
    not_recognised: "Acest text nu a putut fi citit acolo cu certitudine.",
    incomplete: "Citatul omite ceva ce îi poate schimba sensul.",
    carried_over: "Era deja neverificat în raportul publicat.",
    no_longer_found: "A fost confirmat anterior, dar nu mai este găsit.",
  },
};
