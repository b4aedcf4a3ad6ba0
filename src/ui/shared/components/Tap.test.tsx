import { fireEvent } from '@testing-library/react-native';

import { byId, count, pass, start, tap } from '@testing/screenDriver';

const tapAt = (id: string, pageX: number, pageY: number) =>
  fireEvent.press(byId(id), { nativeEvent: { pageX, pageY } });

test.each([
  ['at once, on the same spot', 300, 10, 1],
  ['after a read, on the same spot', 500, 0, 0],
  ['at once, somewhere else', 0, 60, 0],
])('a second tap %s', async (_, waitMs, drift, dialogs) => {
  await start();
  await tap('tab-settings');
  tapAt('settings-reset', 250, 400);
  await pass(waitMs);
  tapAt('dialog-cancel', 250 + drift, 400);
  await pass(500);
  expect(count('dialog-cancel')).toBe(dialogs);
});
