import type { Outcome } from '@/types/outcome';

export type BillingRefusal = 'cancelled' | 'refused' | 'unreachable' | 'not-owned';

/** The value is the purchase token. */
export type Purchase = Outcome<string, BillingRefusal>;

export interface Billing {
  /** Shown beside every Purchase button. */
  readonly notice: string;
  purchasePack(): Promise<Purchase>;
  restore(): Promise<Purchase>;
  isOwned(): Promise<boolean>;
}

export const BILLING_MESSAGES: Record<BillingRefusal, string> = {
  cancelled: 'Purchase cancelled. Nothing changed.',
  refused: 'The store refused the purchase. Nothing changed.',
  unreachable: 'The store is out of reach. Nothing changed, so try again later.',
  'not-owned': 'There is no purchase to restore on this device.',
};
