import type { ReceiptBox } from '@/lib/billing/localBilling';

const KEY = 'demo-billing.receipt';

export const receiptBox: ReceiptBox = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
};
