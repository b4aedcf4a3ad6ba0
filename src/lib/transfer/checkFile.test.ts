import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { laidOut } from '@/lib/storage/replacement';
import { checkFile } from '@/lib/transfer/checkFile';
import { CSV_HEADER } from '@/lib/transfer/exportCsv';
import { finishedRound } from '@testing/transfer';

const TEXT = readFileSync('testing/fixtures/export-v1.json', 'utf8');

function check(content: string | Buffer, sizeBytes = Buffer.byteLength(content)) {
  return checkFile({ sizeBytes, bytes: async () => Buffer.from(content), release() {} }, () => {});
}

function edited(edit: (file) => unknown): string {
  const file = JSON.parse(TEXT);
  edit(file);
  return JSON.stringify(file);
}

const reversedKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
const escaped = (char: string) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`;
const inZone = (iso: string) =>
  new Date(Date.parse(iso) + 7_200_000).toISOString().replace('Z', '0000+02:00');

test.each([
  ['a byte-order mark', `\ufeff${TEXT}`],
  ['Windows line ends', TEXT.replace(/\n/g, '\r\n')],
  ['tabs and other keys first', JSON.stringify(JSON.parse(TEXT), reversedKeys, '\t')],
  ['escapes for all but ASCII', TEXT.replace(/[^\0-~]/g, escaped)],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['times in another zone', TEXT.replace(/\d{4}-[\d-]+T[\d:.]+Z/g, inZone)],
  ['times as Python prints them', TEXT.replace(/(\d)T([\d:.]+)Z/g, '$1 $2+0000')],
  ['unknown fields', TEXT.replace(/\{"id"/g, '{"colour":1,"__proto__":{"noteAt":3},"id"')],
])('an export saved again with %s is the same record', async (_, content) => {
  const plain = await check(TEXT);
  expect(plain.ok).toBe(true);
  expect(await check(content)).toStrictEqual(plain);
});

test.each([
  ['nothing', '', /empty/],
  ['a picture', Buffer.from([0x89, 0x50, 0x4e, 0x47]), /not text in UTF-8/],
  ['accents in a Windows encoding', Buffer.from(TEXT.replace('🐸', ''), 'latin1'), /as UTF-8/],
  ['prose', 'Dear diary', /not an export/],
  ['other JSON', '{"name":"app"}', /not an export/],
  ['null', 'null', /not an export/],
  ['the CSV', `\ufeff${CSV_HEADER}\r\n`, /CSV is for spreadsheets/],
  ['the recovery file', '{"memesim:root":"{}"}', /recovery screen/],
  ['half an export', TEXT.slice(0, 2000), /cut short/],
  ['a newer format', '{"formatVersion":3}', /newer version/],
])('a file that holds %s is refused with the cause', async (_, content, cause) =>
  expect((await check(content)).refusal).toMatch(cause)
);

test('a file over 100 MB is refused unread', async () => {
  const bytes = jest.fn();
  const { refusal } = await checkFile({ sizeBytes: 100_000_001, bytes, release() {} }, () => {});
  expect([refusal, bytes.mock.calls]).toEqual([expect.stringContaining('100 MB'), []]);
});

const exits = (levels) => ({
  stopPriceUsd: null,
  targetPriceUsd: null,
  targetPercent: null,
  placedAt: '2027-01-01T00:00:00.000Z',
  ...levels,
});

test.each([
  [(file) => (file.portfolio.cash += 1), /portfolio’s cash is \d+, but the trades give/],
  [(file) => (file.portfolio.startingCash *= 2), /startingCash/],
  [(file) => (file.trades[2].feeCents += 1), /^Trade 3 \(trade-3, .*feeCents is 64, .* give 63/],
  [(file) => (file.trades[1].quotePriceUsd = '9'), /^Trade 2 .*effectivePriceUsd/],
  [(file) => (file.trades[1].quotePriceUsd = '0'), /^Trade 2 .*out of range/],
  [(file) => (file.trades[1].qty = 5), /^Trade 2 .*qty is missing or not valid/],
  [(file) => (file.trades[1].createdAt = '2027-01-02T03:04:05'), /^Trade 2 .*with its zone/],
  [(file) => (file.trades[1] = null), /^Trade 2 is not a record/],
  [(file) => file.trades.shift(), /^Trade 1 .*more than was held/],
  [(file) => file.trades.push(file.trades[0]), /trade-0.* twice/],
  [(file) => (file.formatVersion = '1'), /formatVersion is missing or not valid/],
  [(file) => delete file.trades, /trades is missing/],
  [
    (file) => (file.trades[0].symbol = 'X'.repeat(9999)),
    /^Trade 1 \(trade-0\): symbol is too long/,
  ],
  [(file) => (file.positions[0].qty += '1'), /^Position 1 .*qty is/],
  [(file) => file.positions.pop(), /does not list/],
  [(file) => (file.positions[0].exits = exits({ targetPriceUsd: '2' })), /cannot be placed/],
  [(file) => (file.positions[0].exits = exits({ stopPriceUsd: '0' })), /cannot be placed/],
  [(file) => (file.watchlist[0].id = '__proto__'), /^Watchlist item 1 .*id does not match/],
  [(file) => (file.watchlist = Array(1001).fill(file.watchlist[0])), /more than 1000/],
  [(file) => (file.notes[0].tradeId = 'trade-1'), /^Note 1 .*no buy/],
  [(file) => (file.notes[1].tradeId = file.notes[0].tradeId), /^Note 2 .*second note/],
  [(file) => (file.notes[0].thesis = 'x'.repeat(1001)), /thesis is too long/],
  [(file) => (file.pauseEvents[0].id = 'pause-99'), /^Pause 1 .*no trade/],
  [(file) => (file.settings.lossPauseMin = 0), /settings.lossPauseMin/],
  [(file) => (file.damagedPages = 1e9), /damagedPages/],
  [
    (file) => (file.replayRounds = [{ ...finishedRound('round-1'), resultCents: 5 }]),
    /^Replay round 1 .*resultCents is 5/,
  ],
])('an edited export names the first record that differs (%#)', async (edit, message) =>
  expect((await check(edited(edit))).refusal).toMatch(message)
);

test('a gap that damage does not explain is closed', async () => {
  const { entries } = (await check(edited((file) => (file.capHits = [])))).value;
  expect(entries.map(({ trade }) => trade.id)).toEqual(entries.map((_, at) => `trade-${at}`));
  expect(entries[2].note.tradeId).toBe('trade-2');
});

test('whatever one field is changed to, the file is refused or fit to store', () => {
  const pathsIn = (value): string[][] =>
    Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) => [
      [key],
      ...pathsIn(inner).map((path) => [key, ...path]),
    ]);
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, 0, -1, '0', '9'.repeat(60), 'trade-999999', 2 ** 53 - 1, 1 - 2 ** 53)
  );
  const path = fc.constantFrom(...pathsIn(JSON.parse(TEXT)));
  return fc.assert(
    fc.asyncProperty(path, value, fc.nat(1), async (keys, changed, damagedPages) => {
      const result = await check(
        edited((file) => {
          file.damagedPages = damagedPages;
          keys.slice(0, -1).reduce((inner, key) => inner[key], file)[keys.at(-1)!] = changed;
        })
      );
      if (result.ok) expect(() => laidOut(result.value.book, result.value)).not.toThrow();
      else expect(result.refusal).toMatch(/^.{10,400}\.$/);
    }),
    { numRuns: 600 }
  );
});
