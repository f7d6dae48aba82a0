import { readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { ROOT, sourceFiles } from "../scripts/steps.js";
import { isPlural, PLACEHOLDER } from "./compile";
import * as enApp from "./en/appTopics";
import * as enDesk from "./en/desk";
import * as enServer from "./en/serverTopics";
import * as roApp from "./ro/appTopics";
import * as roDesk from "./ro/desk";
import * as roServer from "./ro/serverTopics";
import * as srApp from "./sr/appTopics";
import * as srDesk from "./sr/desk";
import * as srServer from "./sr/serverTopics";

/** Every sentence or plural, by its dotted path. */
function entriesOf(group, path = []) {
  return Object.entries(group).flatMap(([key, entry]) =>
    typeof entry === "string" || isPlural(entry)
      ? [[[...path, key].join("."), entry]]
      : entriesOf(entry, [...path, key]),
  );
}

const en = new Map(entriesOf({ ...enApp, ...enServer, ...enDesk }));
const ro = new Map(entriesOf({ ...roApp, ...roServer, ...roDesk }));
const sr = new Map(entriesOf({ ...srApp, ...srServer, ...srDesk }));

const formsOf = (entry) =>
  typeof entry === "string" ? { only: entry } : entry;
const placeholdersOf = (text) => [...new Set(text.match(PLACEHOLDER))].sort();
const textsOf = (catalogue) =>
  [...catalogue.values()].flatMap((entry) => Object.values(formsOf(entry)));

describe.each([
  ["en", en, ["one", "other"]],
  ["ro", ro, ["one", "few", "other"]],
  ["sr", sr, ["one", "few", "other"]],
])("the %s catalogue", (language, catalogue, plurals) => {
  test("has the entries of the English one, and no others", () => {
    expect([...catalogue.keys()].sort()).toEqual([...en.keys()].sort());
  });

  test("has a privacy notice with each legal basis, period and authority", () => {
    const textOf = (section) =>
      [...catalogue]
        .filter(([path]) =>
          path.startsWith(`legal.privacy.sections.${section}`),
        )
        .map(([, text]) => text)
        .join(" ");
    expect(textOf("purposes")).toMatch(/\bb\).*\bf\).*\bc\)/);
    expect(textOf("duration").match(/\d+/g)).toEqual(["90", "60", "180", "30"]);
    expect(textOf("complaint")).toMatch(/ANSPDCP.*Повереник/);
  });

  test("has every plural form, each with the English placeholders", () => {
    for (const [path, entry] of catalogue) {
      const english = en.get(path);
      const forms = formsOf(entry);
      expect(Object.keys(forms), path).toEqual(
        typeof english === "string" ? ["only"] : plurals,
      );
      for (const [form, text] of Object.entries(forms)) {
        // Where `one` means exactly 1 the number may go unsaid. In Serbian it also means 21.
        const unsaid = form === "one" && language !== "sr" ? "{count}" : "";
        expect(placeholdersOf(text + unsaid), `${path}: ${text}`).toEqual(
          placeholdersOf((english.other ?? english) + unsaid),
        );
      }
    }
  });
});

test("Romanian has the comma under ș and ț and never says „licitație”, and no word of Serbian mixes the alphabets", () => {
  expect(textsOf(ro).filter((text) => /[şţŞŢ]|\blicitați/i.test(text))).toEqual(
    [],
  );
  expect(
    textsOf(sr).filter((text) => /[a-z][а-џ]|[а-џ][a-z]|[čćžšđ]/i.test(text)),
  ).toEqual([]);
});

test("a limit that is written into a Romanian sentence takes “de” from 20 on", () => {
  const counted = textsOf(ro).flatMap((text) => [
    ...text.matchAll(/(\d+) (de )?(zile|fișiere|pagini|minute|cifre)/g),
  ]);
  expect(counted).not.toEqual([]);
  for (const [phrase, number, de] of counted) {
    expect(Boolean(de), phrase).toBe(
      new Intl.PluralRules("ro").select(Number(number)) === "other",
    );
  }
});

test("every entry is used", () => {
  const sources = ["mobile", "server", "desk"]
    .flatMap(sourceFiles)
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(ROOT, path), "utf8"));
  const unused = [...en.keys()].filter((path) => {
    const [topic, ...keys] = path.split(".");
    const code = sources
      .filter((source) => new RegExp(`\\b${topic}\\b`).test(source))
      .join("\n");
    if (code.includes(`...${topic},`)) return false;
    for (const key of keys) {
      if (
        !new RegExp(`\\.${key}\\b|[{,]\\s+${key}(,|:| \\})|"${key}"`).test(code)
      )
        return true;
      // A group that is indexed or handed on whole is used through the codes that are its keys.
      if (new RegExp(`\\b${key}\\b(?!\\.)`).test(code)) return false;
    }
    return false;
  });
  expect(unused).toEqual([]);
});
