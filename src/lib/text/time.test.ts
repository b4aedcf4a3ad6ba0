import { durationText, exactMomentText, momentText, sinceText } from '@/lib/text/time';

const NOW_MS = new Date(2027, 0, 6, 0, 5).getTime();

test.each([
  [[2027, 0, 6, 0, 1], 'Today, 00:01'],
  [[2027, 0, 5, 23, 59], 'Yesterday, 23:59'],
  [[2027, 0, 2, 14, 5], 'Jan 2, 14:05'],
  [[2027, 0, 7, 9, 0], 'Jan 7, 09:00'],
  [[2026, 11, 30, 9, 0], 'Dec 30, 2026, 09:00'],
])('%j reads %s', (parts, text) => expect(momentText(+new Date(...parts), NOW_MS)).toBe(text));

test('an exact moment has its year and seconds', () => {
  expect(exactMomentText(NOW_MS + 7000)).toBe('Jan 6, 2027, 00:05:07');
});

test.each([
  [0, '0s'],
  [59_999, '59s'],
  [61_000, '1m 1s'],
  [3_601_000, '1h'],
  [12_000_000, '3h 20m'],
  [400 * 86_400_000 + 3_600_000, '400d 1h'],
])('%d ms lasts %s', (ms, text) => expect(durationText(ms)).toBe(text));

test('hidden dates read as the time since the origin', () => {
  expect([-900_000, 0, 5_400_000].map((ms) => sinceText(NOW_MS + ms, NOW_MS))).toEqual([
    '15m before',
    'Start',
    '1h 30m in',
  ]);
});
