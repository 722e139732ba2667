// Draws the app's mark, a watch that holds a heart, and saves each size that the platforms need.
// Usage: node scripts/make-icons.mjs <path to Chromium>
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const MARK = `
  <g fill="#fff">
    <path d="M-15.4-27l2.8-13a5 5 0 0 1 4.9-4h15.4a5 5 0 0 1 4.9 4l2.8 13z" />
    <path d="M-15.4 27l2.8 13a5 5 0 0 0 4.9 4h15.4a5 5 0 0 0 4.9-4l2.8-13z" />
    <rect x="-24" y="-26.5" width="48" height="53" rx="14" fill="none" stroke="#fff" stroke-width="5.5" />
    <rect x="26" y="-10" width="5" height="12" rx="2" />
    <path d="M0 14C-9 7.5-14 2.5-14-3.5a7.6 7.6 0 0 1 14-4.2 7.6 7.6 0 0 1 14 4.2C14 2.5 9 7.5 0 14z" />
  </g>`;

const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.74, ground: '#0D4C92' },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'mark', size: 1024, scale: 0.54 },
  { name: 'notification', size: 96, scale: 1.05 },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { name, size, scale, ground = 'none' } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin: 0">
      <svg viewBox="-50 -50 100 100" style="display: block; background: ${ground}">
        <g transform="scale(${scale})">${MARK}</g>
      </svg>
    </body>`);
  const path = fileURLToPath(new URL(`../src/assets/images/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
