import { act } from '@testing-library/react-native';

import * as display from '@/lib/money/display';
import { ROOT_KEY } from '@/lib/storage/keys';
import { done } from '@/types/outcome';
import {
  byId,
  count,
  launch,
  sees,
  start,
  startHolding,
  tap,
  tapLabel,
  type,
} from '@testing/screenDriver';

afterEach(() => jest.restoreAllMocks());

test('declining the age gate shows the exit message and writes nothing', async () => {
  const { device } = await launch();
  await tap('gate-decline');
  expect([sees('only for adults'), device.disk.log.writes]).toEqual([true, []]);
});

test.each([
  ['{"formatVersion":1,"book"', 'damaged'],
  ['{"formatVersion":3}', 'newer version'],
])(
  'a root of %s opens recovery, which writes nothing and can save or erase',
  async (root, words) => {
    const { device } = await launch({ values: new Map([[ROOT_KEY, root]]) });
    await tap('recovery-retry', 'recovery-save');
    expect([sees(words), sees('still does not open'), device.disk.log.writes]).toEqual([
      true,
      true,
      [],
    ]);
    expect(JSON.parse(device.exportFile.text)).toEqual({ [ROOT_KEY]: root });
    await tap('settings-erase');
    await type('erase-input', 'ERASE');
    await tap('dialog-confirm');
    expect([count('gate-continue'), device.disk.values.size, device.exportFile.text]).toEqual([
      1,
      0,
      null,
    ]);
  }
);

test('a store that cannot be read opens whole on Retry', async () => {
  const app = await startHolding();
  const read = jest.spyOn(app.device.disk, 'getItem').mockRejectedValue(new Error('locked'));
  await app.restart();
  expect(count('gate-continue')).toBe(0);
  read.mockRestore();
  await tap('recovery-retry', 'tab-portfolio');
  expect(byId('portfolio-cash')).toHaveTextContent('$9,900.00');
});

test('a render error shows a way back', async () => {
  await startHolding();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(display, 'signedUsdText').mockImplementation(() => {
    throw new Error('bug');
  });
  await tap('nav-back', 'tab-portfolio');
  broken.mockRestore();
  await tapLabel('Back to the start');
  await tap('tab-portfolio');
  expect(byId('portfolio-cash')).toHaveTextContent('$9,900.00');
});

test('a bug during a save opens the error screen, and the record is as it was', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await start();
  const unbalanced = (book) =>
    done({ book: { ...book, portfolio: { ...book.portfolio, cash: 1 } } });
  await act(() => app.simulator.record.commit('routine', unbalanced));
  expect([sees('Something went wrong'), sees('Storage may be full')]).toEqual([true, false]);
  await tapLabel('Back to the start');
  await tap('tab-portfolio');
  expect(byId('portfolio-cash')).toHaveTextContent('$10,000.00');
});
