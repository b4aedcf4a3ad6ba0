import { fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { RULE_FIELDS } from '@/lib/discipline/ruleFields';
import { buy, byId, pass, purchasePack, sees, sell, start, tap, type } from '@testing/screenDriver';

async function inSettings() {
  const app = await start();
  await purchasePack();
  return Object.assign(app, { rules: () => app.book().settings });
}

async function leave(name) {
  fireEvent(byId(`rules-${name}`), 'blur');
  await pass();
}

test('a cap is in force as soon as it is typed', async () => {
  await inSettings();
  await type('rules-capCents', '200');
  await tap('tab-discover', 'pool-row');
  await buy('500');
  expect(sees('Cap reached: $200 left')).toBe(true);
});

test('a running pause shows, also after its rule is switched off', async () => {
  await inSettings();
  await tap('rules-lossPauseOn', 'tab-discover', 'pool-row');
  await buy('100');
  await sell(50);
  await tap('nav-back', 'tab-settings', 'rules-lossPauseOn');
  expect(sees(/paused/i)).toBe(true);
});

test('a cap that is half typed is plain to see', async () => {
  const app = await inSettings();
  await type('rules-capCents', '5');
  await tap('rules-lossPauseOn');
  expect([app.rules().capCents, sees('In force: a cap of $5')]).toEqual([500, true]);
});

test('a box is saved whatever the fields hold', async () => {
  const app = await inSettings();
  await type('rules-capCents', 'lots');
  await tap('rules-lossPauseOn');
  expect(app.rules().lossPauseOn).toBe(true);
  await type('rules-lossPauseMin', '');
  await tap('rules-lossPauseOn');
  expect(app.rules()).toMatchObject({ lossPauseOn: false, lossPauseMin: 15, capCents: null });
});

test('typing past the range names the limits and puts the earlier rule back', async () => {
  const app = await inSettings();
  for (const text of ['2', '20', '200', '2000']) await type('rules-lossPauseMin', text);
  expect(byId('rules-lossPauseMin')).toHaveDisplayValue('2000');
  await leave('lossPauseMin');
  expect(byId('rules-lossPauseMin')).toHaveDisplayValue('15');
  expect(sees('from 1 to 1440. It stays at 15 minutes.')).toBe(true);
  expect(app.rules().lossPauseMin).toBe(15);
});

test('after any run of edits, failed saves included, the rules on screen are those stored', async () => {
  const app = await inSettings();
  const [typed, switches] = [Object.keys(RULE_FIELDS), ['lossPauseOn', 'rapidOn']];
  const text = fc.oneof(
    fc.nat(2000).map(String),
    fc.constantFrom('', ' 30 ', '$20', '1,000', '12,50', '0.5', '-3', 'abc')
  );
  const edit = fc.record({
    name: fc.constantFrom(...typed, ...switches),
    texts: fc.array(text, { minLength: 1, maxLength: 3 }),
    fails: fc.constantFrom(false, false, false, true),
    leaves: fc.boolean(),
  });

  async function make({ name, texts, fails, leaves }) {
    const write = jest.spyOn(app.device.disk, 'setItem');
    if (fails) write.mockRejectedValue(new Error('disk error'));
    if (switches.includes(name)) await tap(`rules-${name}`);
    else {
      // With no wait between them, as a fast typist outruns the disk.
      for (const keyed of texts) fireEvent.changeText(byId(`rules-${name}`), keyed);
      await (leaves ? leave(name) : pass());
    }
    write.mockRestore();
  }

  function expectStored(name) {
    const { parse, summary } = RULE_FIELDS[name];
    const shown = parse(byId(`rules-${name}`).props.value);
    if (shown.ok) expect(shown.value).toBe(app.rules()[name]);
    else expect(sees(`It stays at ${summary(app.rules()[name])}.`)).toBe(true);
  }

  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 5 }), async (edits) => {
      for (const next of edits) await make(next);
      typed.forEach(expectStored);
      const ticked = screen.queryAllByRole('checkbox', { checked: true });
      expect(ticked.map(({ props }) => props.testID)).toEqual(
        switches.filter((name) => app.rules()[name]).map((name) => `rules-${name}`)
      );
    }),
    { numRuns: 25, seed: 11, endOnFailure: true }
  );

  const before = app.rules();
  await app.restart();
  expect(app.rules()).toEqual(before);
});
