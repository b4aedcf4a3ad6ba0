import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { palette } from '@/ui/shared/styles/palette';

import { chromiumOptions } from './chromium';

/** Draws the app icon, and the transparent mark for the splash screen and Android, from one SVG. */
async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  const mark = readFileSync('assets/mark.svg', 'utf8');
  await page.setContent(`<body style="margin:0;overflow:hidden">${mark}</body>`);
  await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
  await page.addStyleTag({ content: `body{background:${palette.page}} svg{scale:1.35}` });
  await page.screenshot({ path: 'assets/icon.png' });
  await browser.close();
}

void drawIcons();
