import {
  MAX_FILES_PER_REQUEST,
  MAX_UPLOAD_MB,
  RETENTION_DAYS,
} from "@bidcheck/contract";
import type { Topic } from "../words";

export const errors: Topic<"errors"> = {
  other: "A apărut o eroare în sistemul nostru. Reîncercați.",
  codes: {
    unreachable:
      "Serverul nu a putut fi contactat. Verificați conexiunea și reîncercați.",
    address_refused: "Această adresă de e-mail nu există. Verificați-o.",
    code_incorrect: "Cod incorect",
    code_expired: "Codul a expirat, cereți unul nou",
    too_many_failures: "Prea multe încercări greșite. Este necesar un cod nou.",
    rate_limited: "Prea multe încercări. Reîncercați mai târziu.",
    mail_unavailable:
      "Nu am putut trimite e-mailul. Reîncercați în câteva clipe.",
    unavailable:
      "Serviciul este momentan indisponibil. Reîncercați în câteva clipe.",
    not_found:
      "Acest conținut nu mai este disponibil pentru adresa dumneavoastră.",
    refunded: "Comanda a fost rambursată, așa că raportul a fost retras.",
    empty_file: "Fișierul este gol.",
    file_too_large: `Fișierul depășește ${MAX_UPLOAD_MB} MB.`,
    too_many_files: `O solicitare acceptă cel mult ${MAX_FILES_PER_REQUEST} de fișiere.`,
    not_waiting: "Pentru această verificare nu se mai așteaptă documente.",
    too_late: "Cererea nu a ajuns la timp la server. Reîncercați.",
    no_files: "Adăugați mai întâi un fișier.",
  },
  removed: {
    retention: `Șters după ${RETENTION_DAYS} de zile`,
    request: "Șters la cererea dumneavoastră",
    provider: "Eliminat de furnizor",
    other: "Șters",
  },
  codeIncorrect: {
    one: "Cod incorect. Mai aveți {count} încercare.",
    few: "Cod incorect. Mai aveți {count} încercări.",
    other: "Cod incorect. Mai aveți {count} de încercări.",
  },
  waitMinutes: {
    one: "Prea multe încercări. Reîncercați peste {count} minut.",
    few: "Prea multe încercări. Reîncercați peste {count} minute.",
    other: "Prea multe încercări. Reîncercați peste {count} de minute.",
  },
  waitHours: {
    one: "Prea multe încercări. Reîncercați peste {count} oră.",
    few: "Prea multe încercări. Reîncercați peste {count} ore.",
    other: "Prea multe încercări. Reîncercați peste {count} de ore.",
  },
  appOutdated: {
    web: "Aplicația trebuie actualizată. Reîncărcați pagina pentru a obține cea mai nouă versiune.",
    app: "Aplicația trebuie actualizată. Instalați cea mai nouă versiune din App Store.",
  },
};
