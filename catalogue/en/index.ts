import { enUS } from "date-fns/locale/en-US";
import { appWords } from "../words";
import * as topics from "./appTopics";

export const english = appWords("en", topics, enUS);
