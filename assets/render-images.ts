/** Renders the icon and splash PNGs from logo.svg. Usage: `npx tsx assets/render-images.ts <chromium path>`. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

interface ImageSpec {
  name: string;
  sizePx: number;
  /** The logo's share of the image's width. */
  logoScale: number;
  style: string;
}

const GRADIENT = 'background: linear-gradient(160deg, #1A3A28, #2D5A3D 55%, #437251)';
const LEAF_COLOR = 'color: #C8E8A9';
const SILHOUETTE = 'color: white; --lower-leaf-opacity: 1';

/** Android masks an adaptive icon to its central 61%, and a splash image to a circle. */
const IMAGE_SPECS: ImageSpec[] = [
  { name: 'icon', sizePx: 1024, logoScale: 0.7, style: `${GRADIENT}; ${LEAF_COLOR}` },
  { name: 'adaptive-icon-background', sizePx: 432, logoScale: 0, style: GRADIENT },
  { name: 'adaptive-icon-foreground', sizePx: 432, logoScale: 0.46, style: LEAF_COLOR },
  { name: 'adaptive-icon-monochrome', sizePx: 432, logoScale: 0.46, style: SILHOUETTE },
  { name: 'notification-icon', sizePx: 96, logoScale: 1, style: SILHOUETTE },
  { name: 'splash-light', sizePx: 640, logoScale: 0.7, style: 'color: #437251' },
  { name: 'splash-dark', sizePx: 640, logoScale: 0.7, style: 'color: #6AAF80' },
];

async function renderImages(executablePath: string | undefined): Promise<void> {
  const logo = await readFile(join(__dirname, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const { name, sizePx, logoScale, style } of IMAGE_SPECS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; ${style}">
        <div style="display: flex; width: ${logoScale * 100}%">${logo}</div>
      </body>`,
    );
    await page.screenshot({ path: join(__dirname, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderImages(process.argv[2]);
