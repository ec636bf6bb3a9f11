import { parseCardNames, parseEuros } from "../translations";

function calculateTotal(cards) {
  const hardTotal = cards.reduce((sum, [rank]) => sum + (rank === "A" ? 1 : Number(rank) || 10), 0);
  const hasAce = cards.some(([rank]) => rank === "A");
  return hasAce && hardTotal <= 11 ? hardTotal + 10 : hardTotal;
}

/** Orders hands: a bust is 0, and a blackjack is 22. */
function calculateStrength(cards) {
  const total = calculateTotal(cards);
  if (total > 21) return 0;
  return total === 21 && cards.length === 2 ? 22 : total;
}

async function readDealerCards({ page, t }) {
  const label = await page
    .getByRole("img", { name: new RegExp(`^${t("blackjack.dealer")}`) })
    .getAttribute("aria-label");
  return parseCardNames(label, t);
}

/** A doubled box shows its stake followed by "×2". */
async function readActiveBox({ page, t }) {
  const box = page.getByRole("img", { name: /€/ });
  const label = await box.getAttribute("aria-label");
  const stakeCount = (await box.textContent()).includes("×2") ? 2 : 1;
  return { cards: parseCardNames(label, t), stake: parseEuros(label) * stakeCount };
}

async function payAmount(app, euros) {
  await app.typeAmount(euros);
  await app.tapKey(app.t("blackjack.actions.pay"));
}

export async function answerBlackjackTable(app, isCorrect) {
  const dealerStrength = calculateStrength(await readDealerCards(app));
  const boxCount = Math.max(1, await app.page.getByRole("tab").count());
  for (let boxIndex = 0; boxIndex < boxCount; boxIndex++) {
    const { cards, stake } = await readActiveBox(app);
    const strength = calculateStrength(cards);
    if (!isCorrect && boxIndex === 0) await payAmount(app, stake * 2);
    else if (strength === 0 || strength < dealerStrength)
      await app.tapKey(app.t("blackjack.actions.lose"));
    else if (strength === dealerStrength) await app.tapKey(app.t("blackjack.actions.push"));
    else await payAmount(app, strength === 22 ? stake * 1.5 : stake);
  }
}

export async function answerBlackjackPayout(app, isCorrect) {
  const { stake } = await readActiveBox(app);
  await payAmount(app, isCorrect ? stake * 1.5 : stake);
}

export async function answerBlackjackDealerHand(app, isCorrect) {
  while (calculateTotal(await readDealerCards(app)) < 17)
    await app.tapControl(app.t("blackjack.actions.draw"));
  const expectedAction = calculateTotal(await readDealerCards(app)) > 21 ? "bust" : "stand";
  await app.tapKey(app.t(`blackjack.actions.${isCorrect ? expectedAction : "draw"}`));
}
