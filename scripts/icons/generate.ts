// Renders assets/icon.svg to the images that app.json references.
// Usage: npm run icons
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

const ASSETS_DIRECTORY = path.resolve(__dirname, '..', '..', 'assets');

const FULL_VIEW_BOX = '0 0 1024 1024';
/** A launcher shows the middle 72 dp of a 108 dp layer. */
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';
const GLYPH_VIEW_BOX = '148 179 728 728';

interface IconImage {
  name: string;
  /** The variant classes that icon.svg defines. */
  className?: string;
  viewBox?: string;
  sizePx?: number;
  /** Writes no alpha channel, which the App Store rejects in an icon. */
  isOpaque?: boolean;
}

const IMAGES: IconImage[] = [
  { name: 'icon', isOpaque: true },
  { name: 'icon-dark', className: 'dark', isOpaque: true },
  { name: 'icon-tinted', className: 'dark tinted', isOpaque: true },
  { name: 'android-icon-background', className: 'background', viewBox: ADAPTIVE_VIEW_BOX },
  { name: 'android-icon-foreground', className: 'foreground', viewBox: ADAPTIVE_VIEW_BOX },
  { name: 'android-icon-monochrome', className: 'glyph', viewBox: ADAPTIVE_VIEW_BOX },
  { name: 'notification-icon', className: 'glyph', viewBox: GLYPH_VIEW_BOX, sizePx: 96 },
  { name: 'splash-icon', className: 'round' },
  { name: 'splash-icon-dark', className: 'round dark' },
];

async function renderImage(page: Page, image: IconImage): Promise<void> {
  const { name, className = '', viewBox = FULL_VIEW_BOX, sizePx = 1024, isOpaque } = image;
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.locator('svg').evaluate(
    (svg, variant) => {
      svg.setAttribute('class', variant.className);
      svg.setAttribute('viewBox', variant.viewBox);
    },
    { className, viewBox },
  );
  const outputPath = path.join(ASSETS_DIRECTORY, 'images', `${name}.png`);
  await page.screenshot({ path: outputPath, omitBackground: !isOpaque });
}

async function generateImages(): Promise<void> {
  const source = readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    await page.setContent(`<body style="display: grid; margin: 0">${source}</body>`);
    for (const image of IMAGES) await renderImage(page, image);
  } finally {
    await browser.close();
  }
}

void generateImages();
