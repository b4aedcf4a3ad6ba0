import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { ReceiptBox } from '@/lib/billing/localBilling';

const KEY = 'demo-billing.receipt';

export const receiptBox: ReceiptBox = {
  read: () => getItemAsync(KEY),
  write: (token) => setItemAsync(KEY, token),
};
