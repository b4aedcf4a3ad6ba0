import type { MarketFault } from '@/lib/market/marketData';

/** Being offline explains any fault of the provider's, so it is the one to tell. */
export function offlineOr<Fault extends MarketFault | null>(
  fault: Fault,
  isOnline: boolean
): Fault | 'offline' {
  return isOnline ? fault : 'offline';
}
