export const colors = {
  page: "#000000",
  surface: "#171717",
  surfaceSunken: "#0f0f0f",
  surfaceRaised: "#33312f",
  border: "#2c2c2c",
  borderStrong: "#62605e",
  backdrop: "#000000b3",
  transparent: "transparent",

  text: "#ece9e6",
  textMuted: "#a9a6a4",
  textInverse: "#121212",
  primary: "#fbfbfb",
  primaryMuted: "#c9c6c3",

  accent: "#e3b565",
  accentSurface: "#3a2f1b",
  accentOverlay: "#e3b5651f",
  correct: "#97c75c",
  correctSurface: "#24321a",
  wrong: "#f76b5a",
  wrongSurface: "#411e1a",

  roulette: "#f89789",
  rouletteSurface: "#411e1a",
  blackjack: "#78bfea",
  blackjackSurface: "#1d2e3a",
  poker: "#c6a6e8",
  pokerSurface: "#32274a",

  felt: "#0f452f",
  feltDark: "#0a2c1e",
  feltRail: "#17573c",
  feltLine: "#d9cfa8",
  feltText: "#c2d6c9",
  feltShade: "#00000066",
  feltBorder: "#ffffff1f",
  numberRed: "#b8232f",
  numberBlack: "#0b0b0b",
  numberGreen: "#14804a",

  cardFace: "#fbfaf7",
  cardRed: "#c8102e",
  chipBlue: "#2f7fd1",
  chipBlueEdge: "#1f5fa3",
  chipRed: "#c42633",
  chipGreen: "#5a9a1c",
  chipBrass: "#b98b34",
} as const;
export type ColorName = keyof typeof colors;

/** Foreground and background pairs, each with a contrast ratio of at least 4.5. */
export const tones = {
  neutral: { foreground: "textMuted", background: "surface" },
  accent: { foreground: "accent", background: "accentSurface" },
  correct: { foreground: "correct", background: "correctSurface" },
  wrong: { foreground: "wrong", background: "wrongSurface" },
  roulette: { foreground: "roulette", background: "rouletteSurface" },
  blackjack: { foreground: "blackjack", background: "blackjackSurface" },
  poker: { foreground: "poker", background: "pokerSurface" },
  primary: { foreground: "textInverse", background: "primary" },
  disabled: { foreground: "textMuted", background: "surfaceRaised" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type ToneName = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, card: 12, sheet: 24, round: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, contentMaxWidth: 520 } as const;

export const fontFamilies = {
  regular: "LeagueSpartan-Regular",
  bold: "LeagueSpartan-Bold",
} as const;

export const fontSizes = {
  label: 12,
  caption: 14,
  body: 16,
  subtitle: 18,
  title: 20,
  heading: 25,
  largeHeading: 31,
  display: 39,
  largeDisplay: 49,
} as const;
export type FontSizeName = keyof typeof fontSizes;

export const motion = {
  pressedScale: 0.97,
  pressMs: 90,
  fadeMs: 150,
  fillMs: 250,
  sheetSpring: { damping: 24, stiffness: 260, mass: 1, overshootClamping: true },
} as const;
