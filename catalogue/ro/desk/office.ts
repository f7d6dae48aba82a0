import type { Topic } from "../../words";

export const office: Topic<"office"> = {
  text: "Textul documentului",
  textHint:
    "Trageți peste cuvinte pentru a le cita sau selectați cu Shift și săgețile, apoi apăsați Enter.",
  sheets: "Foi de calcul",
  sheetHint:
    "Pentru a cita, trageți de-a lungul unui rând, faceți dublu clic pe o celulă sau selectați cu Shift și săgețile, apoi apăsați Enter.",
  unread: "necitit",
  unreadHint:
    "Ce apare aici nu a putut fi citit cu certitudine. Descărcați fișierul pentru a vedea.",
  noText: "În acest fișier nu s-a putut citi niciun text.",
  noTextHint:
    "Poate fi deteriorat sau poate conține doar imagini. Descărcați-l pentru a-l citi, apoi scrieți constatarea.",
};
