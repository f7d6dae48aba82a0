import type { Language } from "@bidcheck/contract";
import type { Locale } from "date-fns";
import { type Compiled, compile, type Translation } from "./compile";
import type * as english from "./en/appTopics";
import type * as forDesk from "./en/desk";
import type * as forServer from "./en/serverTopics";
import { GRAMMARS } from "./grammars";

type AppTopics = typeof english;
type Topics = AppTopics & typeof forServer & typeof forDesk;

/** The shape of a translated topic. */
export type Topic<Name extends keyof Topics> = Translation<Topics[Name]>;

/** Everything that the app says, in one language. */
export type Words = Compiled<AppTopics> & {
  language: Language;
  dateLocale: Locale;
};

export function appWords(
  language: Language,
  topics: AppTopics | Translation<AppTopics>,
  dateLocale: Locale,
): Words {
  return {
    ...compile<AppTopics>(topics, GRAMMARS[language]),
    language,
    dateLocale,
  };
}

/** A sentence that is kept for later, and worded when it is shown. */
export type Sentence = (words: Words) => string;
