import { MAX_PDF_PAGES } from "@bidcheck/contract";
import type { Translation } from "../compile";
import type * as en from "../en/fileRefusals";

export const fileRefusals: Translation<typeof en.fileRefusals> = {
  signed_envelope:
    "Прихватају се само PDF, DOCX, XLSX, JPG и PNG датотеке. Пошаљите PDF који се налази у потписаној датотеци.",
  other_document:
    "Прихватају се само PDF, DOCX, XLSX, JPG и PNG датотеке. Сачувајте документ као DOCX.",
  other_spreadsheet:
    "Прихватају се само PDF, DOCX, XLSX, JPG и PNG датотеке. Сачувајте табелу као XLSX.",
  archive:
    "Прихватају се само PDF, DOCX, XLSX, JPG и PNG датотеке. Распакујте архиву и пошаљите датотеке из ње.",
  heic_photo:
    "Прихватају се само PDF, DOCX, XLSX, JPG и PNG датотеке. Сачувајте фотографију као JPG.",
  other_type:
    "Прихватају се само PDF, DOCX, XLSX, JPG и PNG датотеке. Сачувајте датотеку у једном од тих формата.",
  encrypted:
    "Датотека је заштићена лозинком. Сачувајте копију без лозинке и пошаљите њу.",
  damaged:
    "Датотека је оштећена или непотпуна. Отворите је, поново је сачувајте и пошаљите нову копију.",
  unzipped_too_large:
    "Датотека садржи превише текста или ћелија. Поделите је на мање датотеке.",
  too_many_pages: `Овај PDF има више од ${MAX_PDF_PAGES} страна. Поделите га на мање датотеке.`,
};
