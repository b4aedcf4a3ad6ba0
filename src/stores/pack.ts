import type { Billing, BillingRefusal, Purchase } from '@/lib/billing/billing';
import { withPauseSettled, withRules } from '@/lib/discipline/pauses';
import { samePortfolio, type RecordStore } from '@/stores/record';
import type { Saved, WriteRefusal } from '@/stores/recordQueue';
import { done, refused, type Outcome } from '@/types/outcome';
import type { Now } from '@/types/primitives';
import type { PackRules } from '@/types/records';

type Unlocked = Outcome<unknown, { reason: BillingRefusal } | WriteRefusal>;

/** The discipline pack's commands. */
export interface Pack {
  notice: string;
  purchase(): Promise<Unlocked>;
  restore(): Promise<Unlocked>;
  saveRules(rules: Partial<PackRules>): Promise<Saved>;
  /** Saves the end of a pause, or its new end after the clock was set back. */
  settlePause(): void;
}

export function createPack(billing: Billing, record: RecordStore, now: Now): Pack {
  let settling = false;

  async function unlock(ask: () => Promise<Purchase>): Promise<Unlocked> {
    const isCurrent = samePortfolio(record);
    const purchase = await ask().catch((): Purchase => refused('unreachable'));
    if (!purchase.ok) return refused({ reason: purchase.refusal });
    if (!isCurrent()) return refused({ reason: 'superseded' });
    const owned = { packOwned: true, purchaseToken: purchase.value };
    return record.commit('routine', (book) =>
      done({ book: { ...book, settings: { ...book.settings, ...owned } } })
    );
  }

  return {
    notice: billing.notice,
    // Someone who erased their data must not be charged twice.
    purchase: () =>
      unlock(async () => ((await billing.isOwned()) ? billing.restore() : billing.purchasePack())),
    restore: () => unlock(() => billing.restore()),
    saveRules: (rules) =>
      record.commit('routine', (book) => done({ book: withRules(book, rules) })),
    settlePause() {
      const book = record.root()?.book;
      if (settling || !book || withPauseSettled(book, now()) === book) return;
      settling = true;
      void record
        .commit('routine', (latest) => done({ book: withPauseSettled(latest, now()) }))
        .finally(() => (settling = false));
    },
  };
}
