import { readFileSync } from "node:fs";
import path from "node:path";
import { chromium, type Page } from "@playwright/test";
import { findChromiumExecutable } from "../e2e/support/chromium";
import {
  CHIP_DIAMETER,
  drawChip,
  drawChipShadow,
  drawFelt,
  drawMonochromeChip,
} from "./iconArtwork";

interface Icon {
  fileName: string;
  sizePx: number;
  /** The chip's diameter as a fraction of `sizePx`. */
  chipScale: number;
  layers: string[];
}

const ASSETS_DIRECTORY = path.join(__dirname, "../apps/mobile/assets");
const FONT_PATH = path.join(ASSETS_DIRECTORY, "fonts/LeagueSpartan-Bold.ttf");

// Android's safe zone is a 66 dp circle in a 108 dp layer. A 54 dp chip leaves room for its shadow.
const ADAPTIVE_CHIP_SCALE = 54 / 108;

const ICONS: Icon[] = [
  {
    fileName: "icon.png",
    sizePx: 1024,
    chipScale: 0.78,
    layers: [drawFelt(), drawChipShadow(), drawChip()],
  },
  {
    fileName: "adaptive-icon.png",
    sizePx: 512,
    chipScale: ADAPTIVE_CHIP_SCALE,
    layers: [drawChipShadow(), drawChip()],
  },
  {
    fileName: "monochrome-icon.png",
    sizePx: 512,
    chipScale: ADAPTIVE_CHIP_SCALE,
    layers: [drawMonochromeChip()],
  },
  { fileName: "splash-icon.png", sizePx: 576, chipScale: 1, layers: [drawChip()] },
  { fileName: "favicon.png", sizePx: 48, chipScale: 1, layers: [drawChip()] },
];

function buildHtml({ chipScale, layers }: Icon): string {
  const viewBoxSize = CHIP_DIAMETER / chipScale;
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(" ");
  return `
    <style>
      @font-face {
        font-family: "League Spartan";
        src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, "base64")});
      }
      body { margin: 0; }
      svg { display: block; }
    </style>
    <svg viewBox="${viewBox}">${layers.join("")}</svg>`;
}

async function writeIcon(page: Page, icon: Icon): Promise<void> {
  await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
  await page.setContent(buildHtml(icon));
  // Chromium encodes a fully opaque image without an alpha channel, as the App Store requires.
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, "images", icon.fileName),
    omitBackground: true,
  });
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumExecutable() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) await writeIcon(page, icon);
  } finally {
    await browser.close();
  }
}

generateIcons();
