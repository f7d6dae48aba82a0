import { MAX_ATTACHMENT_MB } from "@bidcheck/contract";
import type { Topic } from "../../words";

export const attaching: Topic<"attaching"> = {
  title: "Fișiere",
  drop: {
    bid: "Trageți aici oferta",
    tender: "Trageți aici documentația de atribuire",
  },
  chooseFiles: "Alegeți fișiere",
  chooseFolder: "Alegeți un dosar",
  seenAtOnce: "Ce atașați devine imediat vizibil pentru {email}.",
  dismiss: "Ascundeți {name}",
  role: "Rolul fișierului {name}",
  download: "Descărcați {name}",
  removeNamed: "Eliminați {name}",
  remove: "Eliminați fișierul",
  removeHint:
    "Dispare definitiv, inclusiv din aplicația ofertantului. Citatele din el sunt scoase din raport și din ciornă.",
  citedBy:
    "Constatări publicate care îl citează: {numbers}. Recitiți-le după aceea.",
  opened: "Ofertantul l-a deschis deja.",
  notOpened: "Nu avem date că ofertantul l-ar fi deschis.",
  refusals: {
    too_many_bytes: `Acest fișier depășește ${MAX_ATTACHMENT_MB} MB.`,
    no_document:
      "Aceasta este o semnătură fără document. Atașați documentul propriu-zis.",
    archive:
      "Acest fișier este sau conține o arhivă. Dezarhivați-o și trageți aici dosarul.",
    encrypted:
      "Acest fișier este criptat sau protejat cu parolă. Atașați o copie neprotejată.",
    too_many_layers:
      "Acest fișier are prea multe straturi de semnături. Atașați documentul din interior.",
    too_many_parts:
      "Acest fișier semnat are prea multe componente. Atașați documentul din interior.",
  },
};
