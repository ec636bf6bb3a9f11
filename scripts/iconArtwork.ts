// Every function returns an SVG fragment centred on the origin. The chip's radius is 100 units.

export const CHIP_DIAMETER = 200;

const INSERT_COUNT = 6;
const INLAY_RADIUS = 58;
const INSERT_PATH = "M-21 -97.77A100 100 0 0 1 21 -97.77L18 -72.81A75 75 0 0 0 -18 -72.81Z";
const DIAMOND_PATH = "M0 -93Q1.6 -88.2 5 -85Q1.6 -81.8 0 -77Q-1.6 -81.8 -5 -85Q-1.6 -88.2 0 -93Z";

const COLORS = {
  brassLight: "#e3b565",
  brass: "#c9953c",
  brassDark: "#a87424",
  engraving: "#7d5316",
  insert: "#fffdf8",
  inlay: "#faf5e9",
  numeral: "#0a2c1e",
  feltLight: "#17573c",
  feltDark: "#0a2c1e",
};

function repeatAroundChip(fragment: string): string {
  return Array.from(
    { length: INSERT_COUNT },
    (_, index) => `<g transform="rotate(${(360 * index) / INSERT_COUNT})">${fragment}</g>`,
  ).join("");
}

function drawInserts(color: string): string {
  return repeatAroundChip(`<path d="${INSERT_PATH}" fill="${color}"/>`);
}

function drawNumeral(color: string): string {
  return `<text x="1.2" y="36.5" text-anchor="middle" font-family="League Spartan" font-size="118" fill="${color}">6</text>`;
}

export function drawChip(): string {
  return `
    <linearGradient id="brass" x2="0" y2="1">
      <stop stop-color="${COLORS.brassLight}"/>
      <stop offset="0.5" stop-color="${COLORS.brass}"/>
      <stop offset="1" stop-color="${COLORS.brassDark}"/>
    </linearGradient>
    <linearGradient id="bevel" x2="0" y2="1">
      <stop stop-color="white" stop-opacity="0.6"/>
      <stop offset="0.5" stop-color="${COLORS.brass}" stop-opacity="0.1"/>
      <stop offset="1" stop-color="${COLORS.engraving}" stop-opacity="0.6"/>
    </linearGradient>
    <circle r="100" fill="url(#brass)"/>
    ${drawInserts(COLORS.insert)}
    ${repeatAroundChip(`<path d="${DIAMOND_PATH}" transform="rotate(30)" fill="${COLORS.engraving}" opacity="0.6"/>`)}
    <circle r="99" fill="none" stroke="url(#bevel)" stroke-width="2"/>
    <circle r="67.5" fill="none" stroke="${COLORS.engraving}" stroke-width="1.2" opacity="0.6"/>
    <circle r="${INLAY_RADIUS + 2.5}" fill="url(#bevel)" transform="rotate(180)"/>
    <circle r="${INLAY_RADIUS}" fill="${COLORS.inlay}"/>
    ${drawNumeral(COLORS.numeral)}`;
}

export function drawChipShadow(): string {
  return `
    <filter id="blur" x="-25%" y="-25%" width="150%" height="150%">
      <feGaussianBlur stdDeviation="5"/>
    </filter>
    <circle cy="6" r="99" opacity="0.5" filter="url(#blur)"/>`;
}

export function drawFelt(): string {
  return `
    <linearGradient id="felt" x2="0" y2="1">
      <stop stop-color="${COLORS.feltLight}"/>
      <stop offset="1" stop-color="${COLORS.feltDark}"/>
    </linearGradient>
    <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#felt)"/>`;
}

/** Android tints a themed icon by its alpha channel, so the inserts and the inlay are cut out. */
export function drawMonochromeChip(): string {
  return `
    <mask id="cutouts">
      <circle r="100" fill="white"/>
      <g transform="scale(0.92)">${drawInserts("black")}</g>
      <circle r="${INLAY_RADIUS}" fill="black"/>
    </mask>
    <circle r="100" fill="white" mask="url(#cutouts)"/>
    ${drawNumeral("white")}`;
}
