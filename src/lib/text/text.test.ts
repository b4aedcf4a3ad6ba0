import { distinctCaptions } from '@/lib/text/captions';
import { inlineSymbol } from '@/lib/text/symbol';
import { ageText, countdownText } from '@/lib/text/time';
import { listing } from '@testing/orders';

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

test('a symbol in a sentence is cut whole, and isolated if it could run right to left', () => {
  expect(['FROG', 'W'.repeat(44), '🐸'.repeat(13), 'שלום'].map(inlineSymbol)).toEqual([
    'FROG',
    'WWWWWWWWWWW…',
    `\u2068${'🐸'.repeat(11)}…\u2069`,
    '\u2068שלום\u2069',
  ]);
});

test('tokens that share a symbol get captions that differ', () => {
  const texts = distinctCaptions([listing(1), listing(2, { symbol: 'FROG' }), listing(3)]).map(
    ({ text }) => text
  );
  expect(texts).toEqual(['FROG · SOL AbFFFF…1Sim', 'FROG · SOL AbFFFF…2Sim', 'TOKEN3']);
});
