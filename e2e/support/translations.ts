import { readFileSync } from "node:fs";
import { join } from "node:path";
import { createInstance } from "i18next";

/** Returns the app's `t` function for `language`, so that one driver serves every language. */
export function createTranslator(language) {
  const path = join(__dirname, `../../apps/mobile/i18n/locales/${language}.json`);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: JSON.parse(readFileSync(path, "utf8")) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Returns the cards that `label` names, in order, in the notation "As". */
export function parseCardNames(label, t) {
  const matches: { card: string; offset: number }[] = [];
  for (const rank of "23456789TJQKA") {
    for (const suit of "shdc") {
      const name = t("cards.name", {
        rank: t(`cards.ranks.${rank}`),
        suit: t(`cards.suits.${suit}`),
      });
      for (const match of label.matchAll(new RegExp(`\\b${name}`, "g")))
        matches.push({ card: rank + suit, offset: match.index });
    }
  }
  return matches.sort((first, second) => first.offset - second.offset).map((match) => match.card);
}

/** Returns the first euro amount in `label`, whichever separators the language uses. */
export function parseEuros(label) {
  const [amount] = label.match(/€[\d.,]*\d|\d[\d.,\s]*€/);
  const hasCents = /[.,]\d\d(?!\d)/.test(amount);
  return Number(amount.replace(/\D/g, "")) / (hasCents ? 100 : 1);
}
