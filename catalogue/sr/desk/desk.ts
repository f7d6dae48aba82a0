import { STAFF_CODE_LENGTH } from "@bidcheck/contract/desk/staff";
import type { Topic } from "../../words";

export const desk: Topic<"desk"> = {
  title: "Радни сто стручњака",
  tagline: "Прочитајте понуду, изаберите делове текста и објавите налазе.",
  codeSentTo: "Унесите код послат на адресу {email}.",
  codeLabel: `Код од ${STAFF_CODE_LENGTH} цифара`,
  enter: "Пријави се",
  signOut: "Одјави се",
  textIsKept:
    "Пријавите се поново без затварања ове картице и оно што сте унели биће сачувано.",
  refusals: {
    not_staff:
      "Ова адреса нема приступ радном столу. Замолите администратора да је дода.",
    not_allowed: "Ово може да уради само администратор.",
    not_found: "Ово не постоји или је обрисано.",
    removed: "Ова датотека је уклоњена.",
    order_exists: "Поруџбина са овим бројем већ постоји или је обрисана.",
    invalid_transition: "Статус провере то не дозвољава.",
    stale_revision: "Неко је ово у међувремену изменио. Погледајте поново.",
    body_too_large: "Садржај је превелик да би се сачувао.",
  },
};
