import {
  CODE_LIFETIME_MINUTES,
  MAX_FILES_PER_REQUEST,
  MAX_UPLOAD_MB,
  RETENTION_DAYS,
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
      stored: {
        heading: "Ce se stochează",
        body: "Adresa dumneavoastră de e-mail, numărul și procedura de atribuire ale fiecărei comenzi, documentele dumneavoastră și textul extras din ele pentru verificarea citatelor, rapoartele cu citatele și corecturile lor, bifele, limba dumneavoastră și, dacă notificările sunt activate, un token de notificare pentru acest telefon. Despre fiecare conectare reținem dacă este din aplicație sau de pe web, când a început și când a fost folosită ultima dată, dar nu și adresa de rețea sau numele dispozitivului. Pentru a împiedica ghicirea codurilor, încercările sunt numărate după adresa de e-mail și adresa de rețea, într-o formă codificată, timp de cel mult o zi.",
      },
      readers: {
        heading: "Cine are acces",
        body: "Dumneavoastră și acei membri ai personalului furnizorului care vă verifică oferta. Adresa, documentele, numele fișierelor și constatările sunt stocate criptat, iar fiecare verificare are propria cheie. Documentele scanate sunt citite pe serverul propriu al furnizorului.",
      },
      tracking: {
        heading: "Fără urmărire",
        body: "Nu există reclame, analize de utilizare sau rapoarte de erori. Aplicația comunică numai cu serverul furnizorului. O notificare poate trece prin Apple sau poate sosi prin e-mail și conține doar identificatorul verificării și tipul evenimentului, niciodată informații din procedura de atribuire.",
      },
      device: {
        heading: "Pe acest dispozitiv",
        body: "Sesiunea dumneavoastră și copii ale verificărilor, ale rapoartelor și ale paginilor, fragmentelor și PDF-urilor pe care le-ați deschis, ca să fie disponibile offline. De asemenea, bifele și fișierele care așteaptă să fie trimise. Deconectarea le șterge; fără conexiune, rămâne o singură valoare, care poate doar să încheie acea sesiune. Rămâne și limba aleasă. PDF-urile și arhivele pe care le-ați partajat sau salvat în altă parte rămân acolo unde le-ați pus.",
      },
      duration: {
        heading: "Cât timp",
        body: `Un fișier se șterge la ${RETENTION_DAYS} de zile de la încărcare sau, dacă îl ștergeți din verificarea respectivă, mai devreme. Textul extras din el se șterge odată cu el. Rapoartele, împreună cu pasajele citate, rămân până când ștergeți verificarea respectivă sau toate datele dumneavoastră.`,
      },
      portability: {
        heading: "Cum vă preluați datele",
        body: "„Descărcarea datelor mele”, din Setări, vă oferă o arhivă ZIP cu rapoartele, constatările, bifele și fișierele dumneavoastră. Arhiva nu este criptată, iar în aplicație nu rămâne nicio copie a ei.",
      },
      erasure: {
        heading: "Când vă ștergeți datele",
        body: "Puteți șterge o singură verificare sau totul. Accesul la ce ați șters încetează imediat, iar cheile documentelor și constatărilor respective sunt distruse. Celelalte dispozitive ale dumneavoastră își șterg copiile când ajung din nou online. Acolo unde legea o cere, evidența minimă a comenzii rămâne până la data afișată, fără legătură cu adresa dumneavoastră de e-mail. O listă a identificatorilor șterși, fără adresa dumneavoastră, îi indică furnizorului să își șteargă propriile copii. Până la expirarea lor, copiile de siguranță ale furnizorului pot conține date anterioare ștergerii.",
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
