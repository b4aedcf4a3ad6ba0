export const STARTING_CASH_CENTS = 1_000_000;
export const MIN_BUY_CENTS = 100;
export const SLIPPAGE_RATE = '0.01';
export const FEE_RATE = '0.0025';
export const QUANTITY_PLACES = 18;
/** How far the price at Confirm may be from the preview and still fill. */
export const PRICE_MOVE_RATE = '0.02';
export const MIN_PRICE_USD = '1e-24';
export const MAX_PRICE_USD = '1e12';

export const MAX_POSITIONS = 1000;
export const MAX_WATCH_ITEMS = 1000;
export const MAX_AWAY_TRADES = 20;
export const MAX_AMOUNT_LENGTH = 60;
export const SEARCH_LENGTH = { min: 2, max: 100 };

export const RECENT_MS = 60_000;
export const CLOCK_SKEW_MS = 5000;
/** How far the device's clock may fall behind the record before quotes are STALE. */
export const CLOCK_BACK_MS = 300_000;
export const QUOTE_POLL_MS = 20_000;
/** Often enough that a fast pool's preview is seldom over `PRICE_MOVE_RATE` from its fill. */
export const TICKET_POLL_MS = 3000;
export const REQUESTS_AT_ONCE = 25;
export const PROVIDER_TIMEOUT_MS = 10_000;
export const BUSY_WAIT_MS = 30_000;
export const SEARCH_DEBOUNCE_MS = 400;

export const NOTE_LENGTH = { min: 10, max: 500 };
export const PAUSE_MINUTES = { min: 1, max: 1440 };
export const RAPID_BUYS = { min: 2, max: 100 };
export const SUMMARY_HOURS = 168;
