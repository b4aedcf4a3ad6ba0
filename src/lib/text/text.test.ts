import { ageText, countdownText } from '@/lib/text/time';

test.each([
  [-1, '0s'],
  [119_999, '119s'],
  [120_000, '2m'],
  [47 * 3_600_000, '47h'],
  [48 * 3_600_000, '2d'],
  [3650 * 86_400_000, '10y'],
])('%d ms is %s old', (ms, text) => expect(ageText(ms)).toBe(text));

test('countdowns', () => {
  expect([5, 899, 3600, 86_400].map(countdownText)).toEqual([
    '0:05',
    '14:59',
    '1:00:00',
    '24:00:00',
  ]);
});
