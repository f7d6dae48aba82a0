import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@bidcheck/contract";
import type { Topic } from "../words";

export const signIn: Topic<"signIn"> = {
  tagline:
    "Urmăriți verificarea ofertei și remediați fiecare constatare înainte de termen.",
  emailLabel: "E-mail",
  emailHint: "Folosiți adresa din comandă.",
  emailPlaceholder: "nume@firma.ro",
  emailProblems: {
    empty: "Introduceți o adresă de e-mail",
    tooLong: "Adresa de e-mail este prea lungă",
    space: "O adresă de e-mail nu conține spații",
    lettersBeforeAt: "Înainte de @, folosiți litere latine fără diacritice",
    mixedAlphabets: "După @ sunt amestecate litere latine și chirilice",
    malformed: "Introduceți o adresă de forma nume@firma.ro",
  },
  suggestion: "Ați vrut să scrieți {email}?",
  sendCode: "Trimiteți codul",
  haveCode: "Am deja un cod",
  offlineHint: "Vă puteți conecta după ce revine accesul la internet.",

  codeTitle: "Verificați e-mailul",
  codeSentTo: `Introduceți codul de ${CODE_LENGTH} cifre trimis la`,
  codeLabel: `Cod de ${CODE_LENGTH} cifre`,
  changeEmail: "Schimbați adresa",
  paste: "Lipiți codul",
  nothingToPaste: `Nu există un cod de ${CODE_LENGTH} cifre de lipit. Copiați-l mai întâi din e-mail.`,
  verifying: "Verificăm codul…",
  codeHint: `Codul este valabil ${CODE_LIFETIME_MINUTES} minute. Dacă nu a sosit, căutați în dosarul Spam.`,
  sendUnknown: "Nu am putut confirma trimiterea e-mailului",
  sendUnknownHint:
    "Dacă sosește, introduceți aici codul din el. Dacă nu, cereți altul.",
  verifyUnknown: "Nu am putut confirma codul",
  verifyAgain: "Verificați din nou codul",
  useNewest: "Folosiți codul din cel mai recent e-mail.",
  resend: "Retrimiteți codul",
  resendIn: "Retrimiteți codul peste {seconds} s",
  sendNew: "Trimiteți un cod nou",
  resent: "Am trimis un cod nou. Cele anterioare nu mai sunt valabile.",

  notForAddress: "Indisponibil pentru această adresă",
  notForAddressHint:
    "V-ați conectat cu {email}. Este posibil ca acest conținut să țină de o comandă cu altă adresă sau să fi fost șters.",
  switchAddress: "Folosiți altă adresă",
  switching: "Conectați-vă cu adresa din comandă",
  switchingHint: "Apoi veți reveni unde ați rămas.",

  expired: "Sesiunea s-a încheiat",
  signInAgain: "Conectați-vă din nou pentru a continua.",
  ticksWaiting: {
    one: "{count} bifă așteaptă să fie trimisă.",
    few: "{count} bife așteaptă să fie trimise.",
    other: "{count} de bife așteaptă să fie trimise.",
  },
  filesWaiting: {
    one: "{count} fișier așteaptă să fie trimis, cât timp aplicația rămâne deschisă.",
    few: "{count} fișiere așteaptă să fie trimise, cât timp aplicația rămâne deschisă.",
    other:
      "{count} de fișiere așteaptă să fie trimise, cât timp aplicația rămâne deschisă.",
  },
  signInAs:
    "Conectați-vă cu adresa {email} pentru a păstra ce ați lucrat. Dacă folosiți altă adresă, ce nu s-a trimis se pierde.",
  filesLost: {
    one: "{count} fișier nu a fost trimis și trebuie adăugat din nou.",
    few: "{count} fișiere nu au fost trimise și trebuie adăugate din nou.",
    other: "{count} de fișiere nu au fost trimise și trebuie adăugate din nou.",
  },
  deleted: "Datele dumneavoastră au fost șterse",
  deletedUnseen:
    "Au fost șterse de pe serverul nostru și de pe acest dispozitiv.",
  deletedCounts: "Am șters {checks}, {files} și {ticks}.",
  retained: {
    one: "Legea ne obligă să păstrăm evidența unei comenzi, fără adresa dumneavoastră, fișiere sau constatări: {orders}.",
    few: "Legea ne obligă să păstrăm evidența a {count} comenzi, fără adresa dumneavoastră, fișiere sau constatări: {orders}.",
    other:
      "Legea ne obligă să păstrăm evidența a {count} de comenzi, fără adresa dumneavoastră, fișiere sau constatări: {orders}.",
  },
  retainedSome: {
    one: "Legea ne obligă să păstrăm evidența unei comenzi, fără adresa dumneavoastră, fișiere sau constatări: {orders} și încă {more}.",
    few: "Legea ne obligă să păstrăm evidența a {count} comenzi, fără adresa dumneavoastră, fișiere sau constatări: {orders} și încă {more}.",
    other:
      "Legea ne obligă să păstrăm evidența a {count} de comenzi, fără adresa dumneavoastră, fișiere sau constatări: {orders} și încă {more}.",
  },
  orderUntil: "{orderRef} până la {date}",

  lockedTitle: "Deblocați telefonul pentru a continua",
  lockedHint:
    "Sesiunea dumneavoastră este păstrată într-un spațiu securizat, care nu poate fi citit acum.",
};
