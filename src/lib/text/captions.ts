import { CHAINS } from '@/constants/chains';
import { tokenKey } from '@/lib/market/identity';
import { shortAddress } from '@/lib/text/address';
import { shortSymbolText, symbolKey } from '@/lib/text/symbol';
import type { PoolRef } from '@/types/market';

/** The tokens whose symbol, as far as it is shown, reads like that of another of them. */
export function lookAlikes<Token extends PoolRef>(tokens: readonly Token[]): Set<Token> {
  const firstByLook = new Map<string, Token>();
  const alike = new Set<Token>();
  for (const token of tokens) {
    const look = symbolKey(shortSymbolText(token));
    const first = firstByLook.get(look);
    if (first) alike.add(first).add(token);
    else firstByLook.set(look, token);
  }
  return alike;
}

/** Each token's symbol, with its chain and address where another of them has the same one. */
export function distinctCaptions(tokens: readonly PoolRef[]): { key: string; text: string }[] {
  const alike = lookAlikes(tokens);
  return tokens.map((token) => ({
    key: tokenKey(token),
    text: alike.has(token)
      ? `${shortSymbolText(token)} · ${CHAINS[token.chainId].badge} ${shortAddress(token.tokenAddress)}`
      : shortSymbolText(token),
  }));
}
