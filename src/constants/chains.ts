import type { ChainId } from '@/types/market';

interface Chain {
  name: string;
  badge: string;
  /** Addresses on EVM chains are the same whatever their case. */
  evm: boolean;
}

export const CHAINS: Record<ChainId, Chain> = {
  solana: { name: 'Solana', badge: 'SOL', evm: false },
  base: { name: 'Base', badge: 'BASE', evm: true },
  ethereum: { name: 'Ethereum', badge: 'ETH', evm: true },
  bsc: { name: 'BNB Chain', badge: 'BNB', evm: true },
};

export const CHAIN_IDS = Object.keys(CHAINS) as ChainId[];
