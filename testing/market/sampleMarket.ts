import { deviceNow } from '@/lib/device/now';
import { createSampleMarket } from '@/lib/market/sample/sampleMarket';

export const sampleMarket = createSampleMarket(deviceNow);
