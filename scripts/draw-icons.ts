// Draws the app's icon and splash image from the bedding symbol: npx tsx scripts/draw-icons.ts
import { BUILT_IN, FORMATION_PALETTE, symbolOf } from "@outcrop/geology";
import { chromium } from "@playwright/test";
import { findBrowser } from "./find-browser";

const SIDE_PX = 1024;
const ACCENT = "#3C6EC8";

const { glyph, rotationDeg } = symbolOf(BUILT_IN.bedding, { dipAmount: 30, dipDirection: 120 });
const folds = [0, 1, 2, 3]
  .map(
    (bed) =>
      `<path d="M-40 ${bed * 14 - 6}Q-12 ${bed * 14 - 44} 6 ${bed * 14 - 20}T44 ${bed * 14 - 16}" stroke="#FFFFFF" stroke-opacity="0.13" stroke-width="5"/>`,
  )
  .join("");
const symbol = (scale: number) =>
  `<path d="${glyph.strokes[0]?.path}" transform="scale(${scale}) translate(-1.5) rotate(${rotationDeg})" stroke="${FORMATION_PALETTE[1].hex}" stroke-width="4.5" stroke-linecap="round"/>`;
const ground = `<rect x="-30" y="-30" width="60" height="60" fill="${ACCENT}"/>${folds}`;

const PICTURES = {
  icon: ground + symbol(1),
  // Android shows only the middle two thirds of an adaptive icon.
  "icon-foreground": folds + symbol(0.7),
  splash: `<clipPath id="disc"><circle r="30"/></clipPath><g clip-path="url(#disc)">${ground}</g>${symbol(1)}`,
};

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage({ viewport: { width: SIDE_PX, height: SIDE_PX } });
  for (const [name, body] of Object.entries(PICTURES)) {
    await page.setContent(
      `<svg viewBox="-30 -30 60 60" fill="none" style="position: fixed; inset: 0">${body}</svg>`,
    );
    await page.screenshot({
      path: `apps/mobile/assets/${name}.png`,
      omitBackground: name !== "icon",
    });
  }
  await browser.close();
}

void main();
