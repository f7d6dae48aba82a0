import type { Topic } from "../words";

export const mail: Topic<"mail"> = {
  writeTo: "Aveți întrebări? Scrieți-ne la {address}",
  code: {
    subject: "{code} este codul de conectare la Bid Checker",
    title: "Codul de conectare",
    enterWithin: {
      one: "Introduceți acest cod în Bid Checker în cel mult {count} minut.",
      few: "Introduceți acest cod în Bid Checker în cel mult {count} minute.",
      other:
        "Introduceți acest cod în Bid Checker în cel mult {count} de minute.",
    },
    keepSecret:
      "Nu îl comunicați nimănui. Dacă nu l-ați solicitat, ignorați acest e-mail.",
  },
  news: {
    open: "Deschideți verificarea",
    signIn:
      "Pentru detalii, conectați-vă la Bid Checker cu această adresă de e-mail.",
    turnOff:
      "Pentru a nu mai primi aceste e-mailuri, dezactivați opțiunea „Notificări” din secțiunea „Setări” a aplicației Bid Checker.",
  },
  deletion: {
    accountSubject: "Datele dumneavoastră din Bid Checker au fost șterse",
    accountDeleted:
      "La cererea dumneavoastră, v-am șters contul și rapoartele din acesta. Verificări șterse: {checks}. Fișiere: {documents}. Bife: {ticks}.",
    checkSubject: "Una dintre verificările dumneavoastră a fost ștearsă",
    checkDeleted:
      "La cererea dumneavoastră, am șters verificarea aferentă comenzii {orderRef}, împreună cu raportul, dacă exista. Fișiere: {documents}. Bife: {ticks}. Restul datelor din cont se păstrează.",
    keptByLaw:
      "Legea ne obligă să păstrăm evidența următoarelor comenzi, fără adresa dumneavoastră de e-mail, fișiere sau constatări:",
    keptUntil: "Comanda {orderRef}, până la {day}.",
    final: "Ștergerea este definitivă și nu poate fi anulată.",
  },
};
