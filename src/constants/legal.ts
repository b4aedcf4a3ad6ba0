export const APP_NAME = 'Meme Coin Trading Simulator';

export const DISCLAIMER = {
  virtual:
    'This is a simulation. You start with a virtual $10,000, and no balance, trade or result has any cash value.',
  noWallet:
    'The app never connects a wallet, takes a deposit, holds an asset or sends a real order.',
  notAdvice:
    'It is for learning, for adults aged 18 or over. Nothing here is advice, a recommendation or a promise of returns.',
  onDevice:
    'Your record stays on this device. There is no account, and there are no ads or analytics.',
};

export const MODEL_LIMITS = {
  costs: 'Every trade pays the same 1% slippage and 0.25% fee.',
  omissions:
    'The model leaves out gas, taxes, MEV, priority fees, failed transactions, pool price impact, liquidity removal, transfer restrictions and other risks of real markets.',
  data: 'Provider data may be delayed, incomplete, unavailable, manipulated or wrong.',
};

/** The chart library's licence asks for this notice and link on a page that users see. */
export const CHART_CREDIT = {
  notice:
    'TradingView Lightweight Charts™\nCopyright (c) 2026 TradingView, Inc. (Apache License 2.0)',
  url: 'https://www.tradingview.com/',
};
