import { sr } from "date-fns/locale/sr";
import { srLatn } from "date-fns/locale/sr-Latn";
import { appWords } from "../words";
import * as topics from "./appTopics";

export const serbianCyrillic = appWords("sr-Cyrl", topics, sr);
export const serbianLatin = appWords("sr-Latn", topics, srLatn);
