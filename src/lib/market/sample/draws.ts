/** The hash key of each thing drawn from a token's seed. Changing one changes the market. */
export const DRAW = {
  rugs: 1,
  rugNotice: 2,
  rugDepth: 3,
  openingPrice: 4,
  openingSize: 5,
  secondPoolGap: 6,
  head: 7,
  tail: 8,
  mascot: 9,
  oddSymbol: 10,
  debutWalk: 11,
  primeWalk: 12,
  fadingWalk: 13,
  dormantWalk: 14,
} as const;
