import { deviceNow } from '@/lib/device/now';
import type { MarketData } from '@/lib/market/marketData';
import { createSampleMarket } from '@/lib/market/sample/sampleMarket';

/** The provider that the app runs on. `build:web-test` swaps this module for the stand-in. */
export const shippedMarket: MarketData = createSampleMarket(deviceNow);
