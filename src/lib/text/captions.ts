import { CHAINS } from '@/constants/chains';
import { tokenKey } from '@/lib/market/identity';
import { shortAddress } from '@/lib/text/address';
import { inlineSymbol } from '@/lib/text/symbol';
import type { PoolRef } from '@/types/market';

/** Each token's symbol, with its chain and address where another of them has the same one. */
export function distinctCaptions(tokens: readonly PoolRef[]): { key: string; text: string }[] {
  const captioned = tokens.map((token) => ({ token, symbol: inlineSymbol(token.symbol) }));
  const uses = new Map<string, number>();
  for (const { symbol } of captioned) uses.set(symbol, (uses.get(symbol) ?? 0) + 1);
  return captioned.map(({ token, symbol }) => ({
    key: tokenKey(token),
    text:
      uses.get(symbol) === 1
        ? symbol
        : `${symbol} · ${CHAINS[token.chainId].badge} ${shortAddress(token.tokenAddress)}`,
  }));
}
