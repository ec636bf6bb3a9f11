import { GAME_IDS, generateExercises, gradeAnswer, LEVELS } from "@sixain/dealer-engine";
import { createSeededRandomSource } from "@sixain/dealer-engine/testing";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { i18n } from "@/i18n/i18n";
import { LANGUAGES } from "@/i18n/languages";
import { useLocale } from "@/i18n/useLocale";
import { buildCorrectionContent } from "./buildCorrectionContent";

// A card's drawing has no translated text, and takes most of the render time.
jest.mock("@/components/features/table/CardFace", () => ({
  ...jest.requireActual("@/components/features/table/CardFace"),
  CardFace: () => null,
}));

/** A translation key, a placeholder, or a value that was not formatted. */
const UNRESOLVED_TEXT = /[a-z]\.[a-z]|{{|undefined|NaN|\[object/;

const randomSource = createSeededRandomSource(1);
const exercises = GAME_IDS.flatMap((game) =>
  LEVELS.flatMap((level) => generateExercises({ game, level, recentSignatures: [], randomSource })),
);

/** Returns an answer that is usually wrong, and that often matches a mistake type. */
function createAlteredAnswer(exercise) {
  const answer = gradeAnswer(exercise, null).expectedAnswer;
  switch (answer.kind) {
    case "roulettePayout":
      return { ...answer, payoutChips: exercise.bets[0].chipCount * 17 };
    case "rouletteConversion":
      return { ...answer, amountCents: answer.amountCents * 10 };
    case "roulettePlacement":
      return { ...answer, position: { kind: "corner", numbers: [0, 1, 2, 3] } };
    case "blackjackPayout":
      return { ...answer, amountCents: exercise.stakeCents };
    case "blackjackDealerHand":
      return { ...answer, actions: answer.actions.map(() => "draw") };
    case "blackjackTable":
      return {
        ...answer,
        settlements: exercise.boxes.map((box) => ({ action: "pay", amountCents: box.stakeCents })),
      };
    case "pokerShowdown":
      return { ...answer, selectedSeatIndexes: [0] };
  }
}

function CorrectionTexts({ exercise }) {
  const locale = useLocale();
  const gradeResult = gradeAnswer(exercise, createAlteredAnswer(exercise));
  const {
    explanation,
    calculationHints = [],
    ...texts
  } = buildCorrectionContent(gradeResult, locale);
  const hintTexts = calculationHints.map(({ method }) =>
    locale.t(`hints.${method}`, { value: "25" }),
  );
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <Text>{[...Object.values(texts), ...hintTexts].join("\n")}</Text>
      {explanation}
    </SafeAreaInsetsContext>
  );
}

/** Returns the texts and the accessibility labels below `node`. */
function listTexts(node) {
  if (typeof node === "string") return [node];
  const { props, children } = node;
  const label = props["aria-label"] ?? props.accessibilityLabel ?? "";
  return [label, ...(children ?? []).flatMap(listTexts)];
}

it.each(LANGUAGES)("resolves every text of 210 generated corrections in %s", async (language) => {
  await i18n.changeLanguage(language);
  const texts = exercises.flatMap((exercise) => {
    render(<CorrectionTexts exercise={exercise} />);
    const nodes = [screen.toJSON()].flat();
    screen.unmount();
    return nodes.flatMap(listTexts);
  });
  expect(exercises).toHaveLength(210);
  expect(texts.filter((text) => UNRESOLVED_TEXT.test(text))).toEqual([]);
});
