import { act, screen } from '@testing-library/react-native';

import { ROOT_KEY } from '@/lib/storage/keys';
import { valueOf } from '@testing/orders';
import {
  byId,
  count,
  launch,
  pass,
  passGate,
  sees,
  sell,
  start,
  startHolding,
  tap,
  tapLabel,
  type,
} from '@testing/screenDriver';
import { finishedRound } from '@testing/transfer';

/** In Settings, after a buy, a sell and an export. */
async function withExport() {
  const app = await startHolding();
  await sell(50);
  await tap('nav-back', 'tab-settings', 'settings-export');
  return Object.assign(app, { text: app.device.exportFile.text });
}

test('a record that was traded, exported and erased comes back by import', async () => {
  const app = await withExport();
  const trades = app.trades();
  await tap('settings-erase');
  await type('erase-input', 'ERASE');
  await tap('dialog-confirm');
  await passGate();

  app.device.importFile.content = app.text;
  await tap('tab-settings', 'settings-import');
  expect(byId('import-here')).toHaveTextContent(/0 trades/);
  expect(byId('import-file')).toHaveTextContent(/2 trades/);
  expect([app.trades(), sees('any replay in progress')]).toEqual([[], true]);
  await tap('dialog-confirm');
  expect(byId('toast')).toHaveTextContent(/Record imported/);
  expect(app.trades()).toEqual(trades);
  await tap('tab-portfolio');
  expect(count('position-row')).toBe(1);
});

test('a refused file names the cause, and Cancel or a failed save changes nothing', async () => {
  const app = await withExport();
  const before = app.book();
  app.device.importFile.content = app.text.slice(0, 300);
  await tap('settings-import');
  expect([sees('cut short'), count('dialog-confirm')]).toEqual([true, 0]);

  app.device.importFile.content = app.text;
  await tap('settings-import', 'dialog-cancel', 'settings-import');
  jest.spyOn(app.device.disk, 'setItem').mockRejectedValue(new Error('disk error'));
  await tap('dialog-confirm');
  expect([sees('cut short'), sees('Could not import')]).toEqual([false, true]);
  expect(app.book()).toEqual(before);
});

test.each([
  ['settings-reset', 'reset-export'],
  ['settings-import', 'import-export'],
])('the dialog of %s waits for Export first', async (opener, exportFirst) => {
  const app = await withExport();
  app.device.importFile.content = app.text;
  let finish;
  const share = () => new Promise((resolve) => (finish = resolve));
  jest.spyOn(app.device.exportFile, 'create').mockReturnValue({ append() {}, share });
  await tap(opener, exportFirst);
  expect(byId('dialog-confirm')).toBeDisabled();
  finish();
  await pass();
  expect(byId('dialog-confirm')).toBeEnabled();
});

test('the recovery screen imports', async () => {
  const { text } = await withExport();
  screen.unmount();
  const app = await launch({ values: new Map([[ROOT_KEY, '{"formatVersion":2']]) });
  app.device.importFile.content = text;
  await tap('settings-import', 'dialog-confirm');
  expect([count('tab-discover'), app.trades().length]).toEqual([1, 2]);
});

test.each(['settings-reset', 'settings-erase'])('%s names the replay rounds', async (opener) => {
  const { record } = (await start()).simulator;
  await act(async () => valueOf(await record.rounds.add(record.root(), finishedRound('round-1'))));
  await tap('tab-settings', opener);
  expect(sees('1 replay round')).toBe(true);
});

test('storage that is nearly full is said, with Export', async () => {
  const app = await start();
  await tap('tab-settings');
  expect(count('storage-notice')).toBe(0);
  act(() => app.simulator.record.store.setState({ isNearlyFull: true }));
  await tapLabel('Export');
  expect(app.device.exportFile.kind).toBe('record');
});
