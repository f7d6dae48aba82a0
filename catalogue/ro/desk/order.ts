import type { Topic } from "../../words";

export const order: Topic<"order"> = {
  title: "Comandă și fișiere",
  toReview: "Deschideți verificarea",
  create: "Comandă nouă",
  edit: "Modificați comanda",
  save: "Salvați comanda",
  fields: {
    orderRef: "Numărul comenzii",
    email: "E-mailul ofertantului",
    country: "Țara",
    tenderTitle: "Denumirea procedurii",
    submissionDeadline: "Termen-limită de depunere",
    estimatedReadyAt: "Raport estimat până la (opțional)",
    retainUntil: "Evidență păstrată legal până la (opțional)",
  },
  addressHint: "Doar această adresă poate vedea verificarea și fișierele ei.",
  addressLocked: "Doar un administrator poate schimba adresa.",
  timePattern: "zz.ll.aaaa hh:mm",
  unreadableTime:
    "Data și ora nu sunt clare. Scrieți-le ca în exemplul 15.03.2030 15:00.",
  timeIsPast: "a trecut deja",
  chooseCountry: "Alegeți țara: ora este cea locală.",
  required: "Completați acest câmp.",
  invalid: "Nu se poate salva. Verificați scrierea și lungimea.",
  leaveForm: "Plecați fără să salvați comanda?",
  unconfirmed:
    "Nu a venit un răspuns clar, deci nu știm dacă operațiunea s-a făcut. Puteți încerca din nou fără grijă.",
  request: "Solicitați un document",
  requestLabel: "Ce document",
  requestNote: "Notă pentru ofertant (opțional)",
  requestHint: "Ofertantul este anunțat, iar verificarea așteaptă documentul.",
  closeRequest: "Închideți solicitarea",
  closeRequestHint:
    "Ofertantul nu îl va mai putea trimite. Când nu mai rămâne nicio solicitare deschisă, începe verificarea.",
  moves: {
    start: {
      name: "Începeți verificarea",
      effect:
        "Solicitările deschise se închid, iar ofertantul vede că oferta este în verificare.",
    },
    refund: {
      name: "Marcați rambursarea",
      effect:
        "Verificarea se încheie, raportul și ciorna sunt retrase, iar ofertantul este anunțat. Nu se transferă bani, iar acțiunea nu poate fi anulată.",
    },
    erase: {
      name: "Ștergeți verificarea",
      effect:
        "Fișierele, constatările și istoricul se șterg definitiv, iar ofertantul este anunțat prin e-mail. Faceți acest lucru doar la cererea lui.",
    },
  },
};
