import type { Topic } from "../words";

export const notifications: Topic<"notifications"> = {
  title: "Notificări",
  hint: "Rapoarte, solicitări de documente, termene și rambursări. Se aplică și e-mailurilor.",
  denied: "Notificările sunt dezactivate",
  deniedHint:
    "Telefonul nu vă va anunța când un raport este gata sau sunt necesare documente. Trageți în jos pentru a vedea stadiul actual.",
  deniedRow: "Dezactivate în configurările sistemului",
  deniedRowHint: "Telefonul nu afișează alerte. Apăsați pentru a le permite.",
  dismiss: "Închideți notificarea",
  dismissAll: "Închideți toate",
  waiting: "Încă {count} în așteptare",
  openSettings: "Deschideți configurările",
  browserSettings:
    "Deschideți setările site-ului din pictograma de lângă adresă și acordați permisiunea acolo.",
};
