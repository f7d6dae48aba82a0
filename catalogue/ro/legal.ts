import {
  CODE_LIFETIME_MINUTES,
  MAX_FILES_PER_REQUEST,
  MAX_UPLOAD_MB,
  NOTIFICATION_DAYS,
  RETENTION_DAYS,
  SESSION_DAYS,
  SESSION_IDLE_DAYS,
} from "@bidcheck/contract";
import type { Topic } from "../words";
import { terms } from "./terms";

export const legal: Topic<"legal"> = {
  terms: {
    title: "Condiții de utilizare",
    sections: {
      purpose: {
        heading: "La ce servește aplicația",
        body: "Aplicația urmărește verificările de oferte pe care le-ați comandat de la furnizor, pentru achiziții publice din România și Serbia. Nu preia comenzi sau plăți și nu depune niciodată o ofertă. Prețul, livrarea și rambursarea unei verificări sunt reglementate de condițiile comenzii dumneavoastră.",
      },
      access: {
        heading: "Cine se poate conecta",
        body: `Oricine poate citi e-mailurile primite la adresa din comandă. Nu există parolă: vă trimitem un cod de unică folosință, valabil ${CODE_LIFETIME_MINUTES} minute. Protejați acea căsuță de e-mail și deconectați-vă de pe dispozitivele folosite în comun.`,
      },
      documents: {
        heading: "Documentele dumneavoastră",
        body: `Trimiteți numai documente pe care aveți dreptul să le transmiteți furnizorului. Cât timp se așteaptă documente pentru o verificare, fiecare solicitare acceptă până la ${MAX_FILES_PER_REQUEST} de fișiere, de cel mult ${MAX_UPLOAD_MB} MB fiecare: PDF, DOCX, XLSX, JPG sau PNG. Păstrați originalele, deoarece copiile noastre se șterg după ${RETENTION_DAYS} de zile.`,
      },
      report: {
        heading: "Raportul dumneavoastră",
        body: "Îl puteți descărca și transmite echipei dumneavoastră. Bifele sunt comune tuturor celor conectați cu aceeași adresă de e-mail, iar cea mai recentă modificare prevalează. Dacă o comandă este rambursată, raportul ei este retras.",
      },
      leaving: {
        heading: "Încetarea utilizării",
        body: "Din Setări, vă puteți șterge datele oricând. Ștergerea pune capăt și verificărilor nefinalizate și nu duce, prin ea însăși, la rambursarea lor.",
      },
    },
  },
  privacy: {
    title: "Protecția datelor",
    sections: {
      controller: {
        heading: "Cine răspunde de date",
        body: "Operatorul datelor dumneavoastră este furnizorul de la care ați comandat verificarea, numit în continuare „noi”. Pentru orice întrebare sau cerere privind datele, scrieți la adresa din partea de sus a paginii, care apare și în fiecare e-mail de la noi. Această informare este oferită în temeiul art. 13 din RGPD și al art. 23 din Legea Serbiei privind protecția datelor cu caracter personal (legea sârbă).",
      },
      stored: {
        heading: "Ce se stochează",
        body: "Datele provin din comandă, de la dumneavoastră și din activitatea noastră de verificare. Nicio lege nu vă obligă să le furnizați, dar fără o adresă de e-mail nu vă puteți conecta, iar fără documente nu putem verifica oferta.",
        points: {
          account:
            "Adresa de e-mail, limba, setarea notificărilor și un token pentru trimiterea notificărilor pe dispozitivul dumneavoastră.",
          orders:
            "Numărul, procedura de atribuire, datele calendaristice și stadiul fiecărei comenzi.",
          documents:
            "Documentele dumneavoastră, cu datele personale din ele, textul extras din ele și numele semnatarilor.",
          reports:
            "Solicitările de documente, rapoartele cu proiectele, citatele și corecturile lor, precum și bifele dumneavoastră.",
          sessions:
            "Pentru fiecare conectare, tipul dispozitivului, de exemplu „Firefox pe Windows”, când a început și când a fost folosită ultima dată. Nu reținem pentru ea adresa de rețea sau numele dispozitivului.",
          attempts:
            "Numărul de coduri și de încercări greșite, pe adresă de e-mail și pe adresă de rețea, ambele în formă codificată.",
          history:
            "Un istoric care arată cine a citit sau a modificat fiecare verificare și ce notificări s-au trimis.",
        },
      },
      purposes: {
        heading: "Scopuri și temeiuri juridice",
        body: "Fiecare constatare este scrisă de un om. Serviciul nu ia decizii automate în privința dumneavoastră și nu creează profiluri. Folosim datele în următoarele scopuri:",
        points: {
          contract:
            "Pentru a vă conecta, a verifica oferta, a livra raportul și a vă notifica. Temeiul este contractul cu dumneavoastră: art. 6 alin. (1) lit. b) din RGPD, art. 12 alin. (1) pct. 2 din legea sârbă.",
          others:
            "În aceleași scopuri, dacă acționați pentru o firmă sau figurați în documentele ei. Temeiul este interesul legitim, al ei și al nostru, ca oferta să fie verificată: art. 6 alin. (1) lit. f) din RGPD, art. 12 alin. (1) pct. 6 din legea sârbă.",
          security:
            "Pentru a împiedica ghicirea codurilor, a înregistra accesul și a ne asigura că datele șterse rămân șterse. Temeiul este interesul nostru legitim de a proteja ofertele, conform acelorași articole.",
          law: "Pentru a păstra evidența comenzii, acolo unde legea o cere. Temeiul este această obligație legală: art. 6 alin. (1) lit. c) din RGPD, art. 12 alin. (1) pct. 3 din legea sârbă.",
        },
      },
      recipients: {
        heading: "Destinatarii datelor",
        body: "Documentele scanate sunt citite pe serverul nostru, fără niciun serviciu extern. În afară de dumneavoastră, datele ajung la:",
        points: {
          staff:
            "Personalul nostru și sistemul nostru de comenzi, care pot deschide orice verificare. Accesul lor este înregistrat: cine v-a citit sau modificat documentele și rapoartele și când.",
          mailbox:
            "Oricine vă poate citi e-mailurile, deoarece se poate conecta în locul dumneavoastră.",
          hosts:
            "Firmele care ne găzduiesc serverele, spațiul de stocare și e-mailul, dacă apelăm la ele. E-mailurile noastre nu conțin documente sau constatări.",
          apple:
            "Apple, dacă primiți notificări pe iPhone. Primește tokenul dispozitivului, identificatorul verificării și tipul evenimentului și le poate prelucra în afara UE și a Serbiei. Puteți opri acest lucru dezactivând „Notificări” din Setări.",
        },
      },
      place: {
        heading: "Unde se păstrează",
        body: "Baza de date și documentele sunt stocate în UE, în țara afișată în Setări. Legea sârbă consideră că țările UE asigură un nivel adecvat de protecție. Adresa, documentele, numele fișierelor și constatările sunt stocate criptat, iar fiecare verificare are propria cheie.",
      },
      duration: {
        heading: "Cât timp",
        body: "Când ștergeți o verificare sau toate datele, accesul încetează imediat, iar cheile documentelor și constatărilor sunt distruse.",
        points: {
          files: `Fișierele și textul extras din ele: ${RETENTION_DAYS} de zile de la încărcare sau mai puțin, dacă le ștergeți.`,
          checks:
            "Verificările, cu rapoartele, citatele, numele fișierelor, bifele și istoricul lor: până când ștergeți verificarea sau toate datele.",
          account: "Adresa și setările: până când vă ștergeți toate datele.",
          sessions: `O sesiune și tokenul ei de notificare: până vă deconectați sau până trec ${SESSION_IDLE_DAYS} de zile fără să o folosiți, dar cel mult ${SESSION_DAYS} de zile.`,
          attempts:
            "Numărul de coduri și de încercări greșite: cel mult o zi de la ultima încercare.",
          notifications: `Lista notificărilor dumneavoastră: ${NOTIFICATION_DAYS} de zile.`,
          records:
            "Evidența unei comenzi pe care legea ne obligă să o păstrăm: până la data afișată înainte de ștergere. Nu este legată de adresa dumneavoastră și nu conține fișiere sau constatări.",
          deletions:
            "Lista ștergerilor: pe termen nelimitat. Conține identificatori, date calendaristice și numere de comandă codificate, dar nu și adresa dumneavoastră, și ne indică ce alte copii trebuie să ștergem.",
          backups:
            "Copiile noastre de siguranță: până la expirare, așa că pot conține date un timp după ce le ștergeți. Vă comunicăm această perioadă la cerere.",
        },
      },
      device: {
        heading: "Pe acest dispozitiv",
        body: "Aplicația păstrează sesiunea, verificările și rapoartele dumneavoastră, precum și paginile, fragmentele și PDF-urile pe care le-ați deschis sau care au fost salvate pentru utilizare offline. Păstrează și bifele și fișierele care așteaptă să fie trimise. În browser, aceste copii nu sunt criptate, așa că deconectați-vă de pe calculatoarele folosite în comun. Deconectarea sau ștergerea datelor le elimină, iar după o ștergere celelalte dispozitive își elimină copiile când ajung din nou online. Limba aleasă rămâne. Dacă vă deconectați fără conexiune, mai rămâne o valoare, până când încheie acea sesiune. Ce ați partajat sau salvat în altă parte rămâne acolo.",
      },
      tracking: {
        heading: "Fără urmărire",
        body: "Nu există reclame, analize de utilizare sau rapoarte de erori. Aplicația comunică numai cu serverul nostru.",
      },
      rights: {
        heading: "Drepturile dumneavoastră",
        body: "Vă puteți exercita gratuit aceste drepturi, din Setări sau scriindu-ne.",
        points: {
          access:
            "Acces și portabilitate: „Descărcarea datelor mele” vă oferă o arhivă ZIP, necriptată, cu rapoartele, constatările, bifele și fișierele dumneavoastră. Scrieți-ne pentru orice alte date pe care le deținem despre dumneavoastră.",
          correction:
            "Rectificare: anunțați-ne dacă adresa sau detaliile unei comenzi sunt greșite.",
          erasure:
            "Ștergere: puteți șterge oricând un fișier, o verificare sau toate datele.",
          restriction:
            "Restricționare: ne puteți cere să limităm prelucrarea datelor.",
          objection:
            "Opoziție: vă puteți opune oricărei prelucrări întemeiate pe un interes legitim.",
        },
      },
      complaint: {
        heading: "Plângeri",
        body: "Dacă considerați că vă prelucrăm datele nelegal, puteți depune o plângere la o autoritate de supraveghere. În UE, aceasta poate fi cea din țara în care locuiți sau lucrați.",
        points: {
          RO: "România: Autoritatea Națională de Supraveghere a Prelucrării Datelor cu Caracter Personal (ANSPDCP), dataprotection.ro",
          RS: "Serbia: Comisarul pentru informații de interes public și protecția datelor cu caracter personal (Повереник), poverenik.rs",
        },
      },
    },
  },
  disclaimer: {
    title: "Precizări legale",
    sections: {
      advice: {
        heading: "Nu este consultanță juridică",
        body: terms.disclaimer,
      },
      limits: {
        heading: "Raportul are limite",
        body: "Se referă la documente așa cum au fost trimise și poate avea omisiuni. Numai autoritatea contractantă decide dacă o ofertă este acceptată. O bifă arată că dumneavoastră considerați constatarea remediată; nimeni nu verifică remedierea.",
      },
      quotes: {
        heading: "Citatele",
        body: "„Citat găsit” înseamnă că acele cuvinte au fost regăsite în fișierul dumneavoastră. Nu spune nimic despre corectitudinea constatării. Scanările și fotografiile sunt citite prin recunoașterea caracterelor, care poate greși, așa că un citat care nu a putut fi verificat poate fi totuși corect. Pagina unui citat dintr-un fișier DOCX nu este verificată.",
      },
      deadlines: {
        heading: "Termenele",
        body: "Termenul-limită de depunere provine din comanda dumneavoastră și este afișat după ora țării în care se desfășoară procedura de atribuire. Autoritatea contractantă îl poate modifica, așa că verificați-l în anunțul oficial. Notificările pot întârzia sau pot să nu ajungă.",
      },
    },
  },
};
