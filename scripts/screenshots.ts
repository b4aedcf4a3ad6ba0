import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { chromium, type Locator } from '@playwright/test';
import sirv from 'sirv';

import { chromiumOptions } from './chromium';

const MOMENT = '2027-01-06T09:00:00Z';

/** Takes the README's pictures from the shipped build, at a fixed time so that they repeat. */
async function takeScreenshots(): Promise<void> {
  const server = createServer(sirv('dist/web')).listen(0, '127.0.0.1');
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    timezoneId: 'UTC',
  });
  const byId = (id: string): Locator => page.getByTestId(id).filter({ visible: true });
  async function tap(...ids: string[]): Promise<void> {
    for (const id of ids) await byId(id).first().click();
  }
  async function shoot(name: string): Promise<void> {
    await page.waitForTimeout(900);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  await page.clock.install({ time: MOMENT });
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
  await tap('gate-adult', 'gate-simulation', 'gate-continue');
  await shoot('discover');
  for (const row of [4, 2, 0]) {
    await byId('pool-row').nth(row).click();
    await tap('token-buy', 'ticket-preset-usd-100', 'ticket-verified');
    if (row === 0) await shoot('ticket');
    await tap('ticket-confirm', 'nav-back');
    await page.clock.fastForward(6000);
  }
  await page.clock.fastForward('06:00:00');
  await tap('tab-portfolio');
  await shoot('portfolio');
  await tap('position-row');
  await shoot('token');
  await browser.close();
  server.close();
}

void takeScreenshots();
