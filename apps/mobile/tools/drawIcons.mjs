// Draws the app's icon, splash mark and favicon: `node tools/drawIcons.mjs`. The mark is that of src/ui/Logo.tsx.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const mark = `
  <rect x="2" y="2" width="44" height="44" rx="8" stroke="#fff" stroke-width="2.5"/>
  <path d="M18 36c0-7 4-9 11-9h2" stroke="#FFC800" stroke-width="5"/>
  <path d="M30 20l9 7-9 7z" fill="#FFC800"/>
  <path d="M15.5 39V19H10l8-10.5L26 19h-5.5v20z" fill="#fff"/>`;

const pictures = [
  { name: 'icon', pixels: 1024, margin: 7, ground: '#00563B' },
  // Android crops this one to a circle of three fifths of its width.
  { name: 'mark', pixels: 1024, margin: 26, ground: 'transparent' },
  { name: 'favicon', pixels: 64, margin: 3, ground: '#00563B' },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { name, pixels, margin, ground } of pictures) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  const box = `${-margin} ${-margin} ${48 + 2 * margin} ${48 + 2 * margin}`;
  await page.setContent(
    `<body style="margin:0;background:${ground}"><svg display="block" fill="none" viewBox="${box}">${mark}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
