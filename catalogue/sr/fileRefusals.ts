import { MAX_PDF_PAGES } from "@bidcheck/contract";
import type { Topic } from "../words";

const ONLY = "Прихватају се само PDF, DOCX, XLSX, JPG и PNG датотеке.";

export const fileRefusals: Topic<"fileRefusals"> = {
  signed_envelope: `${ONLY} Пошаљите документ који се налази у потписаној датотеци.`,
  other_document: `${ONLY} Сачувајте документ као DOCX.`,
  other_spreadsheet: `${ONLY} Сачувајте табелу као XLSX.`,
  archive: `${ONLY} Распакујте архиву и пошаљите датотеке из ње.`,
  heic_photo: `${ONLY} Сачувајте фотографију као JPG.`,
  other_type: `${ONLY} Сачувајте датотеку у једном од тих формата.`,
  encrypted:
    "Датотека је заштићена лозинком. Сачувајте копију без лозинке и пошаљите њу.",
  damaged:
    "Датотека је оштећена или непотпуна. Отворите је, поново је сачувајте и пошаљите нову копију.",
  unzipped_too_large:
    "Датотека садржи превише текста или ћелија. Поделите је на мање датотеке.",
  too_many_pages: `Овај PDF има више од ${MAX_PDF_PAGES} страна. Поделите га на мање датотеке.`,
};
