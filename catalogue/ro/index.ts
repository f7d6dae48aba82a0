import { ro } from "date-fns/locale/ro";
import { appWords } from "../words";
import * as topics from "./appTopics";

export const romanian = appWords("ro", topics, ro);
