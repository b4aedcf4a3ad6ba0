import { RULE_FIELDS } from '@/lib/discipline/ruleFields';

test.each([
  ['lossPauseMin', '1', 1],
  ['rapidWindowMin', ' 1,440 ', 1440],
  ['rapidCount', '2', 2],
  ['rapidCount', '100', 100],
  ['capCents', '$1', 100],
  ['capCents', '  ', null],
])('%s accepts %j', (name, text, value) =>
  expect(RULE_FIELDS[name].parse(text)).toEqual({ ok: true, value })
);

test.each([
  ['lossPauseMin', '0', /1 to 1440/],
  ['lossPauseMin', '$20', /whole number/],
  ['rapidPauseMin', '1441', /1 to 1440/],
  ['rapidWindowMin', '2.5', /whole number/],
  ['rapidCount', '1', /2 to 100/],
  ['rapidCount', '101', /2 to 100/],
  ['capCents', '0.99', /at least \$1/],
  ['capCents', 'lots', /digits only/],
])('%s refuses %j', (name, text, message) =>
  expect(RULE_FIELDS[name].parse(text).refusal).toMatch(message)
);
