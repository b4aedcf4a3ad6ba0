import { act } from '@testing-library/react-native';

import * as appText from '@/ui/shared/components/AppText';
import { listing } from '@testing/orders';
import { launch, pass, tap } from '@testing/screenDriver';
import { seedStore } from '@testing/seedStore';

/** Every word on screen is an AppText, so its renders are the redraws. */
const renders = jest.spyOn(appText, 'AppText');

async function redrawnBy(step) {
  renders.mockClear();
  await step();
  return renders.mock.calls.map(([{ children }]) =>
    [children]
      .flat()
      .filter((part) => typeof part === 'string')
      .join('')
  );
}

async function open(...taps) {
  const pools = [1, 2, 3].map((index) => listing(index));
  const app = await launch({ values: seedStore({ trades: 3, pools, watch: pools }) });
  await tap(...taps);
  await pass(1000);
  return app;
}

const age = expect.stringMatching(/^RECENT · \ds$/);

test.each([
  ['Discover', [], [expect.stringMatching(/^Updated\s\ds\sago$/)]],
  ['Portfolio', ['tab-portfolio'], []],
  ['the watchlist', ['tab-portfolio', 'tab-watchlist'], []],
  ['Token Detail', ['tab-portfolio', 'position-row'], [age]],
  ['the ticket', ['pool-row', 'token-buy'], [age]],
  ['Settings', ['tab-portfolio', 'tab-settings'], []],
])('an idle second on %s redraws only its ages', async (_name, taps, expected) => {
  await open(...taps);
  expect(await redrawnBy(() => pass(1000))).toEqual(expected);
});

test.each(['tab-portfolio', 'tab-watchlist'])('on %s, a new quote redraws one row', async (tab) => {
  const { market, simulator } = await open('tab-watchlist', 'tab-portfolio', tab);
  market.setQuote({ priceUsd: '0.9' });
  const texts = await redrawnBy(() => act(() => simulator.quotes.refresh([listing(2)])));
  expect(texts.filter((text) => /^(FROG|TOKEN)/.test(text))).toEqual(['TOKEN2']);
});

test('a quote for another pool redraws nothing on Token Detail', async () => {
  const { market, simulator } = await open('tab-portfolio', 'tab-discover', 'pool-row');
  market.setQuote({ priceUsd: '0.9' });
  act(() => simulator.clock.tick());
  expect(await redrawnBy(() => act(() => simulator.quotes.refresh([listing(2)])))).toEqual([]);
});
