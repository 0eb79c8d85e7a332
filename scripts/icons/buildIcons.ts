import { chromium } from '@playwright/test';
import path from 'node:path';

import { getChromiumLaunchOptions } from '../chromium';
import { BACKGROUND, createSvg, drawGlyph, FOREGROUND } from './artwork';

interface ImageDefinition {
  fileName: string;
  sizePx: number;
  /** Canvas units that the image spans. A value above 1024 adds a margin around the icon. */
  viewBoxSize: number;
  layers: string[];
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');

/** An adaptive layer is 108 dp wide, and a launcher shows its central 72 dp. */
const ADAPTIVE_LAYER = { sizePx: 432, viewBoxSize: 1536 };

const WHITE_GLYPH = drawGlyph('#fff', '#fff');
const COLOR_GLYPH = drawGlyph('url(#moon)', 'url(#reflection)');

const IMAGES: ImageDefinition[] = [
  { fileName: 'icon.png', sizePx: 1024, viewBoxSize: 1024, layers: [BACKGROUND, FOREGROUND] },
  { fileName: 'lock-screen-artwork.png', sizePx: 512, viewBoxSize: 1024, layers: [BACKGROUND, FOREGROUND] },
  { fileName: 'adaptive-background.png', ...ADAPTIVE_LAYER, layers: [BACKGROUND] },
  { fileName: 'adaptive-foreground.png', ...ADAPTIVE_LAYER, layers: [FOREGROUND] },
  { fileName: 'adaptive-monochrome.png', ...ADAPTIVE_LAYER, viewBoxSize: 1800, layers: [WHITE_GLYPH] },
  { fileName: 'notification-icon.png', sizePx: 96, viewBoxSize: 820, layers: [WHITE_GLYPH] },
  { fileName: 'splash-icon.png', sizePx: 768, viewBoxSize: 1024, layers: [COLOR_GLYPH] },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, viewBoxSize, layers } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<body style="margin: 0">${createSvg(layers, viewBoxSize)}</body>`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
      console.log(`${fileName}: ${sizePx} × ${sizePx}`);
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
