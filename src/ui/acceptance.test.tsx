import { QUOTES_KEY } from '@/lib/storage/keys';
import {
  buy,
  byId,
  count,
  fillBuy,
  launch,
  pass,
  passGate,
  purchasePack,
  sees,
  sell,
  start,
  startHolding,
  tap,
  type,
} from '@testing/screenDriver';

test('1. First launch', async () => {
  await launch();
  expect(byId('gate-continue')).toBeDisabled();
  await passGate();
  expect(count('pool-row')).toBe(5);
  await tap('tab-portfolio');
  expect(byId('portfolio-cash')).toHaveTextContent('$10,000.00');
  expect(sees('No positions yet')).toBe(true);
  await tap('portfolio-history');
  expect(sees('No trades yet')).toBe(true);
});

test('2. Buy calculation', async () => {
  const app = await start();
  await tap('pool-row');
  await fillBuy('100');
  expect(['$0.25', '$0.505', '197.5248', '$9,900.00'].filter(sees)).toHaveLength(4);
  await tap('ticket-confirm');
  expect(byId('toast')).toHaveTextContent(/Bought 197.5248 FROG/);
  expect(app.trades()).toMatchObject([
    { feeCents: 25, effectivePriceUsd: '0.505', qty: '197.524752475247524752' },
  ]);
  await tap('nav-back', 'tab-portfolio');
  expect(byId('portfolio-cash')).toHaveTextContent('$9,900.00');
});

test('3. Stale quote blocks buying', async () => {
  const app = await start();
  await tap('pool-row');
  await fillBuy('100');
  app.market.setQuote({ ageSec: 90 });
  await pass(20_000);
  expect(byId('ticket-confirm')).toBeDisabled();
  expect(byId('ticket-badge')).toHaveTextContent(/STALE · 9[0-2]s/);
  expect(sees('Quote not recent')).toBe(true);
  await tap('ticket-close');
  expect(byId('token-buy')).toBeDisabled();
  expect(byId('token-badge')).toHaveTextContent(/STALE/);
  expect(sees('Quote not recent')).toBe(true);
});

test('4. Sell calculation', async () => {
  const app = await startHolding();
  app.market.setQuote({ priceUsd: '0.6' });
  await tap('token-sell', 'ticket-preset-100');
  expect(['$117.33', '$0.29', '$117.04', '+$17.04'].filter(sees)).toHaveLength(4);
  await tap('ticket-verified', 'ticket-confirm');
  expect(app.trades()[1]).toMatchObject({
    grossCents: 11_733,
    feeCents: 29,
    netCents: 11_704,
    realizedPnlCents: 1704,
  });
  await tap('nav-back', 'tab-portfolio');
  expect(count('position-row')).toBe(0);
  expect(byId('portfolio-cash')).toHaveTextContent('$10,017.04');
});

test('5. Offline exit', async () => {
  const app = await startHolding();
  await app.setOnline(false);
  await pass(8000);
  expect(byId('token-buy')).toBeDisabled();
  await tap('token-sell', 'ticket-preset-50');
  expect(sees(/last known price, age [78]s/)).toBe(true);
  await tap('ticket-verified', 'ticket-confirm');
  expect(app.trades()[1]).toMatchObject({
    quotePriceUsd: '0.5',
    usedLastKnown: true,
    quoteStatus: 'STALE',
    quoteAgeSec: 8,
  });
});

test('6. No cached price', async () => {
  const app = await startHolding();
  await app.setOnline(false);
  app.device.disk.values.delete(QUOTES_KEY);
  await app.restart();
  await tap('tab-portfolio');
  expect(byId('position-row')).toHaveTextContent(/NO QUOTE—/);
  expect(sees('Total equity (incomplete)')).toBe(true);
  await tap('position-row', 'token-sell', 'ticket-preset-100', 'ticket-verified');
  expect(sees('No price available')).toBe(true);
  expect(byId('ticket-confirm')).toBeDisabled();
  expect(app.trades()).toHaveLength(1);
});

test('7. Watchlist', async () => {
  const app = await start();
  await tap('pool-row', 'token-star');
  await app.restart();
  await tap('tab-watchlist');
  expect(count('watch-row')).toBe(1);
  expect(byId('watch-row')).toHaveTextContent(/FROG.*RECENT.*\$0\.50/);
});

test('8. Position cap', async () => {
  const app = await start();
  await purchasePack();
  await type('rules-capCents', '200');
  await tap('tab-discover', 'pool-row');
  await buy('150');
  await buy('100');
  expect(sees('Cap reached: $50 left')).toBe(true);
  expect(app.book().portfolio.cash).toBe(985_000);
});

test('9. Post-loss pause', async () => {
  const app = await start();
  await purchasePack();
  await tap('rules-lossPauseOn', 'tab-discover', 'pool-row');
  await buy('100');
  await sell(50);
  expect(byId('token-buy')).toBeDisabled();
  expect(byId('token-sell')).toBeEnabled();
  expect(sees('15:00 left')).toBe(true);
  await pass(61_000);
  await app.restart();
  await tap('pool-row');
  expect(byId('token-buy')).toBeDisabled();
  expect(sees('13:59 left')).toBe(true);
  jest.setSystemTime(Date.now() + 14 * 60_000);
  await pass(20_000);
  expect(byId('token-buy')).toBeEnabled();
});

test('10. Reset portfolio', async () => {
  await startHolding();
  await buy('50');
  await sell(25);
  await tap('token-star', 'nav-back', 'tab-settings', 'settings-reset');
  expect(
    ['1 position, 3 trades and 0 notes', '1 watchlist item', 'Export first'].filter(sees)
  ).toHaveLength(3);
  await tap('dialog-confirm', 'tab-watchlist');
  expect(count('watch-row')).toBe(1);
  await tap('tab-portfolio');
  expect(byId('portfolio-cash')).toHaveTextContent('$10,000.00');
  await tap('portfolio-history');
  expect(sees('No trades yet')).toBe(true);
});

test('11. Erase all data', async () => {
  const app = await startHolding();
  await tap('nav-back', 'tab-settings', 'settings-export', 'settings-erase');
  await type('erase-input', 'erase');
  expect(byId('dialog-confirm')).toBeDisabled();
  expect(sees('in capital letters')).toBe(true);
  await type('erase-input', ' ERASE ');
  await tap('dialog-confirm');
  expect(count('gate-continue')).toBe(1);
  await pass(60_000);
  expect([app.device.disk.values.size, app.device.exportFile.text]).toEqual([0, null]);
  await passGate();
  expect(byId('tab-discover')).toBeSelected();
});

test('12. Export', async () => {
  const app = await startHolding();
  await sell(50);
  await tap('nav-back', 'tab-settings', 'settings-export');
  expect(JSON.parse(app.device.exportFile.text)).toMatchObject({
    portfolio: { cash: 994_877 },
    positions: [{ symbol: 'FROG', costBasis: 5000 }],
    trades: [{ side: 'buy' }, { side: 'sell' }],
    notes: [],
    watchlist: [],
    settings: { ageConfirmed: true },
  });
});
