export const GLOSSARY = {
  liquidity: {
    title: 'Liquidity',
    text: 'The dollars in the pool to trade against. The less there is, the more a real order moves the price.',
  },
  fdv: {
    title: 'FDV',
    text: 'Fully diluted value: the price times every token that can exist. It is not money that anyone could take out.',
  },
  slippage: {
    title: 'Slippage',
    text: 'The gap between the quote and your fill. Here you always buy 1% above the quote and sell 1% below it.',
  },
  fee: {
    title: 'Fee',
    text: 'The charge on every buy and sell: 0.25% of the amount, to the nearest cent.',
  },
  realized: {
    title: 'Realized P&L',
    text: 'What your sells brought in, less what those tokens cost. Unlike unrealized P&L, it no longer moves.',
  },
  unrealized: {
    title: 'Unrealized P&L',
    text: 'What you hold at the latest price, less what it cost. It leaves out the cost of selling, and is realized only when you sell.',
  },
  breakEven: {
    title: 'Break-even price',
    text: 'The quote at which selling everything returns what you paid, after slippage and fee.',
  },
} as const;

export type GlossaryTerm = keyof typeof GLOSSARY;
