import { CHAINS } from '@/constants/chains';
import { tokenKey } from '@/lib/market/identity';
import { NO_FIGURE, roughUsdText } from '@/lib/money/display';
import { shortAddress } from '@/lib/text/address';
import { safeText, shortSymbolText, symbolKey } from '@/lib/text/symbol';
import { ageText } from '@/lib/text/time';
import type { Pool, PoolRef, Quote } from '@/types/market';

const CHAIN_COIN = /^W?(?:SOL|ETH|BNB)$/;

/** What follows a symbol to name its pair. The chain's badge already stands for the chain's coin. */
export function pairSuffix({ pairedWith }: Pick<Pool, 'pairedWith'>): string | undefined {
  const other = safeText(pairedWith);
  return other === '' || CHAIN_COIN.test(other) ? undefined : ` / ${other}`;
}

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

export const poolAgeText = (createdAt: Quote['createdAt'], atMs: number): string =>
  createdAt ? ageText(atMs - Date.parse(createdAt)) : NO_FIGURE;

export function liquidityAndAge(
  { createdAt, liquidityUsd }: Pick<Quote, 'createdAt' | 'liquidityUsd'>,
  at: string
): string {
  return `Liq ${roughUsdText(liquidityUsd)} · Age ${poolAgeText(createdAt, Date.parse(at))}`;
}
