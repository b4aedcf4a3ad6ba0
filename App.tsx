import type { ReactNode } from 'react';

import { createLocalBilling } from '@/lib/billing/localBilling';
import { device } from '@/lib/device/device';
import { deviceNow } from '@/lib/device/now';
import { receiptBox } from '@/lib/device/receiptBox';
import { shippedMarket } from '@/lib/market/shippedMarket';
import { createSimulator } from '@/stores/simulator';
import { AppRoot } from '@/ui/navigation/AppRoot';

const simulator = createSimulator({
  market: shippedMarket,
  billing: createLocalBilling(receiptBox),
  device,
  now: deviceNow,
});

export function App(): ReactNode {
  return <AppRoot simulator={simulator} />;
}
