import { parseArgs } from 'node:util';

import { CHAIN_IDS } from '@/constants/chains';
import { INTERVAL_MS, INTERVALS } from '@/constants/intervals';
import { readAddress } from '@/lib/market/sample/addresses';
import { candlesIn } from '@/lib/market/sample/ranges';
import { poolById } from '@/lib/market/sample/schedule';
import { wrap } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';

import { readMoment } from './command';

const MAX_CANDLES = 1_000_000;
const CANDLES_PER_WRITE = 500;

interface CandleRequest {
  pool: SamplePool;
  intervalMs: number;
  fromMs: number;
  toMs: number;
}

function oneOf<Choice extends string>(name: string, choices: readonly Choice[], text = ''): Choice {
  const choice = choices.find((known) => known === text.trim());
  if (!choice) throw new Error(`--${name} must be one of ${choices.join(', ')}.`);
  return choice;
}

export function readCandleRequest(args: string[]): CandleRequest {
  const text = { type: 'string' } as const;
  const options = { chain: text, pair: text, interval: text, from: text, to: text };
  const { values } = parseArgs({ args, options });
  const chainId = oneOf('chain', CHAIN_IDS, values.chain);
  const found = readAddress(chainId, values.pair?.trim() ?? '');
  if (!found) throw new Error(`--pair is not the address of a sample pool on ${chainId}.`);
  if (found.kind === 'token') throw new Error("--pair is a token's address. Give its pool's.");
  const pool = poolById(found.id);
  const intervalMs = INTERVAL_MS[oneOf('interval', INTERVALS, values.interval)];
  const [askedFromMs, toMs] = [readMoment('from', values.from), readMoment('to', values.to)];
  if (toMs < askedFromMs) throw new Error('--to is before --from.');
  const fromMs = Math.max(askedFromMs, pool.createdAtMs - intervalMs);
  if ((toMs - fromMs) / intervalMs > MAX_CANDLES) {
    throw new Error(
      `That is over ${MAX_CANDLES} candles. Use a shorter span or a longer interval.`
    );
  }
  return { pool, intervalMs, fromMs, toMs };
}

/** The candles that start in [fromMs, toMs), each of them whole. */
export function* candlesCsv({ pool, intervalMs, fromMs, toMs }: CandleRequest): Generator<string> {
  const boundaryFrom = (atMs: number): number => atMs + wrap(-atMs, intervalMs);
  const [endMs, stepMs] = [boundaryFrom(toMs), CANDLES_PER_WRITE * intervalMs];
  yield 'time,open,high,low,close\n';
  for (let startMs = boundaryFrom(fromMs); startMs < endMs; startMs += stepMs) {
    yield [...candlesIn(pool, intervalMs, startMs, Math.min(startMs + stepMs, endMs))]
      .map(
        ({ atMs, open, high, low, close }) =>
          `${new Date(atMs).toISOString()},${open},${high},${low},${close}\n`
      )
      .join('');
  }
}
