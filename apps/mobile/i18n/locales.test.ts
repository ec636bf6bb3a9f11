import mapValues from "lodash/mapValues";
import { i18n } from "./i18n";
import { DEFAULT_LANGUAGE, LANGUAGES } from "./languages";

function listEntries(node, path = []) {
  if (typeof node === "string") return [[path.join("."), node]];
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, [...path, key]));
}

function getTextByKey(language) {
  return Object.fromEntries(listEntries(i18n.getResourceBundle(language, "translation")));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const defaultTextByKey = getTextByKey(DEFAULT_LANGUAGE);

describe.each(LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE))("%s", (language) => {
  const textByKey = getTextByKey(language);

  it("has exactly the keys of the default language", () => {
    expect(Object.keys(textByKey).sort()).toEqual(Object.keys(defaultTextByKey).sort());
  });

  it("has exactly the placeholders of the default language in each text", () => {
    expect(mapValues(textByKey, listPlaceholders)).toEqual(
      mapValues(defaultTextByKey, listPlaceholders),
    );
  });
});

describe.each(LANGUAGES)("the texts of %s", (language) => {
  const entries = Object.entries(getTextByKey(language));

  it("are not empty", () => {
    expect(entries.filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  it("contain no U+202F, which the font lacks", () => {
    expect(entries.filter(([, text]) => text.includes("\u202f"))).toEqual([]);
  });
});
