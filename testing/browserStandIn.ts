import { createStandInMarket } from './standInMarket';

export const shippedMarket = createStandInMarket();

Object.assign(globalThis, { marketStandIn: shippedMarket });
