import type { ChainSnapshot, Snapshot } from '@/lib/market/sample/types';

import { findFactorSeeds } from './factorSeeds';
import { NAME_MATERIAL } from './names';
import { buildSlots } from './slots';

/** At two days a block, the factor runs for 11 years before it repeats. */
const FACTOR_BLOCKS = 2048;

function buildChain(seed: number, main: string, second: string): ChainSnapshot {
  return { seed, pairedWith: { main, second }, slots: buildSlots(seed) };
}

export function buildSnapshot(factorBlocks = FACTOR_BLOCKS): Snapshot {
  return {
    names: NAME_MATERIAL,
    chains: {
      solana: buildChain(0x1d2f_6a83, 'SOL', 'USDC'),
      base: buildChain(0x3b71_c4e9, 'WETH', 'USDC'),
      ethereum: buildChain(0x58e4_09b7, 'WETH', 'USDT'),
      bsc: buildChain(0x769a_d325, 'WBNB', 'USDT'),
    },
    factorSeeds: findFactorSeeds(factorBlocks),
  };
}
