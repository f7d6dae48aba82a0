import { STAFF_CODE_LENGTH } from "@bidcheck/contract/desk/staff";
import type { Topic } from "../../words";

export const desk: Topic<"desk"> = {
  title: "Biroul verificatorului",
  tagline: "Citiți oferta, selectați pasajele și publicați constatările.",
  codeSentTo: "Introduceți codul trimis la {email}.",
  codeLabel: `Cod din ${STAFF_CODE_LENGTH} cifre`,
  enter: "Conectare",
  signOut: "Deconectare",
  textIsKept:
    "Conectați-vă din nou fără să închideți această filă, iar ce ați scris va fi salvat.",
  refusals: {
    not_staff:
      "Această adresă nu are acces la birou. Cereți unui administrator să o adauge.",
    not_allowed: "Doar un administrator poate face acest lucru.",
    not_found: "Acest element nu există sau a fost șters.",
    removed: "Acest fișier a fost șters.",
    order_exists: "O comandă cu acest număr există deja sau a fost ștearsă.",
    invalid_transition: "Starea verificării nu permite acest lucru.",
    stale_revision:
      "Cineva a făcut între timp o modificare. Verificați din nou.",
    body_too_large: "Conținutul este prea mare pentru a fi salvat.",
  },
};
