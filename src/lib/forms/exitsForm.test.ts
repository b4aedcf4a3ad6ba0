import * as fc from 'fast-check';

import { clearedOnly, exitPlan, levelInput, UNEDITED } from '@/lib/forms/exitsForm';

const HELD = { stopPriceUsd: '0.412345', targetPriceUsd: '0.75', targetPercent: 50 };
const plan = (fields, held = null, quote = '0.5') =>
  exitPlan({ ...UNEDITED, ...fields }, held, quote);

test.each([
  ['stop', 'percent', ['20', '20%', '-20', '−20 %', ' - 20% ', '２０', '－２０', '$0.40'], '0.4'],
  ['stop', 'percent', ['12,5', '12.50%'], '0.4375'],
  ['stop', 'percent', ['33.333333'], '0.333333'],
  ['stop', 'price', ['0.4', ',40', '$0.40', '0.40000001', '20%', '-20%'], '0.4'],
  ['stop', 'price', ['$0.0₈1220'], '0.00000000122'],
  ['target', 'percent', ['100', '+100%', '1 USD'], '1'],
  ['target', 'percent', ['1000', '1,000.0', '1 000%'], '5.5'],
  ['stop', 'percent', ['', '  '], null],
])('a %s typed as a %s: %j is %s', (kind, unit, texts, level) => {
  for (const text of texts) {
    const { levels, problems } = plan({ unit, [kind]: text });
    expect([text, levels[`${kind}PriceUsd`], problems[kind]]).toEqual([text, level, undefined]);
  }
});

test.each([
  ['stop', 'percent', ['100', '100%', '-100', '250'], 'less than 100%'],
  ['stop', 'percent', ['0', '+20', '0.00000001', '$0.50'], 'must be below'],
  ['stop', 'price', ['0.5', '20'], 'must be below'],
  ['stop', 'price', ['0'], 'No quote can reach'],
  ['target', 'percent', ['0', '-20', '$0.49'], 'must be above'],
  ['target', 'price', ['9'.repeat(20)], 'No quote can reach'],
  ['target', 'percent', ['2x', 'moon'], 'digits only'],
  ['target', 'percent', ['1'.repeat(1e6)], 'Too long'],
])('a %s typed as a %s is refused (%#)', (kind, unit, texts, message) => {
  for (const text of texts) expect(plan({ unit, [kind]: text }).problems[kind]).toContain(message);
});

test('a field that was not edited keeps its exact level, whatever the quote', () => {
  expect(plan({ target: '100' }, HELD, '0.6').levels).toEqual({ ...HELD, targetPriceUsd: '1.2' });
});

test.each([
  [{ stop: '' }, ['stop']],
  [{ stop: ' ', target: '' }, ['stop', 'target']],
  [{ stop: '', target: '10' }, []],
  [{ stop: '', targetPercent: 25 }, []],
  [{}, []],
])('%j only removes %j', (fields, kinds) => {
  expect(clearedOnly({ ...UNEDITED, ...fields }, HELD)).toEqual(kinds);
});

test('a percentage gives six digits on its own side, and reads back as it was typed', () => {
  const quote = fc.stringMatching(/^(0\.0{0,15}[1-9]\d{0,5}|[1-9]\d{0,8})$/);
  fc.assert(
    fc.property(quote, fc.integer({ min: 1, max: 99 }), (priceUsd, percent) => {
      const typed = String(percent);
      const { levels, problems } = plan({ stop: typed, target: typed }, null, priceUsd);
      expect(problems).toEqual({});
      for (const level of [levels.stopPriceUsd, levels.targetPriceUsd]) {
        expect(level.replace('.', '').replace(/^0+|0+$/g, '').length).toBeLessThanOrEqual(6);
        expect(Number(levelInput(level, 'percent', priceUsd))).toBeCloseTo(percent, 2);
      }
    })
  );
});
