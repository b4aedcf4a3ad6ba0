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

  async function buy(amount: string, stop: string, target: string): Promise<void> {
    await tap('token-buy', 'ticket-exits');
    await byId('ticket-amount').fill(amount);
    await byId('exit-stop').fill(stop);
    await byId('exit-target').fill(target);
    await tap('ticket-verified', 'ticket-confirm');
    await byId('position-exits').waitFor();
  }

  await page.addInitScript(
    'let seed = 11; Math.random = () => (seed = (seed * 48271) % 2147483647) / 2147483647'
  );
  await page.clock.install({ time: MOMENT });
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
  await tap('gate-adult', 'gate-simulation', 'gate-continue');
  await shoot('discover');
  for (let visit = 0; visit < 12; visit += 1) {
    await byId('pool-row').first().click();
    await buy('200', '20', '30');
    await tap('nav-back');
    await page.clock.fastForward('07:00:00');
    await page.reload();
  }
  await tap('tab-portfolio', 'portfolio-review');
  await shoot('review');
  await tap('nav-back', 'tab-discover', 'pool-row');
  await buy('200', '25', '25');
  await page.clock.fastForward('20:00');
  await shoot('token');
  await tap('nav-back', 'replay-open', 'replay-kind-young', 'replay-start');
  await buy('300', '40', '80');
  for (let step = 0; step < 14; step += 1) await tap('replay-step');
  await shoot('replay');

  await browser.close();
  server.close();
}

void takeScreenshots();
