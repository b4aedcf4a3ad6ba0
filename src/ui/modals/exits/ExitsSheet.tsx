import { useState, type ReactNode } from 'react';

import { TICKET_POLL_MS } from '@/constants/limits';
import { useExitsEditor } from '@/hooks/useExitsEditor';
import { useExitFields } from '@/hooks/useExitsForm';
import { useHolding } from '@/hooks/useHolding';
import { usePoolPolling } from '@/hooks/usePolling';
import { useQuoteState } from '@/hooks/useQuote';
import { wasChangedByExit } from '@/lib/exits/levels';
import { clearedOnly } from '@/lib/forms/exitsForm';
import { ExitInputs } from '@/ui/modals/exits/components/ExitInputs';
import { RemoveButtons } from '@/ui/modals/exits/components/RemoveButtons';
import { ConfirmBar } from '@/ui/modals/shared/ConfirmBar';
import { Sheet } from '@/ui/modals/shared/Sheet';
import { TermsLine } from '@/ui/modals/shared/TermsLine';
import type { StackProps } from '@/ui/navigation/routes';
import { RefusalNotice } from '@/ui/shared/components/RefusalNotice';
import { QuoteNotice } from '@/ui/shared/connected/QuoteNotice';

export function ExitsSheet({ route }: StackProps<'Exits'>): ReactNode {
  const { pool } = route.params;
  const refresh = usePoolPolling(pool, TICKET_POLL_MS);
  const holding = useHolding(pool);
  const [atOpening] = useState(holding);
  const { form, confirmation, save, remove } = useExitsEditor(pool);
  const { isBusy, refusal } = confirmation;
  const { priceUsd, isRecent } = useQuoteState(pool, (state) => ({
    priceUsd: state.priceUsd,
    isRecent: state.status === 'RECENT',
  }));
  const held = holding?.exits ?? null;
  const cleared = clearedOnly(useExitFields(form), held);
  const isRemoval = cleared.length > 0;
  const hasExitFilled = wasChangedByExit(atOpening, holding);

  const bar = (
    <ConfirmBar
      isOpen={holding !== undefined && !hasExitFilled && (isRecent || isRemoval)}
      isBusy={isBusy}
      isTickWaived={isRemoval}
      onConfirm={() => (isRemoval ? remove(cleared) : priceUsd !== null && save(held, priceUsd))}
    >
      {hasExitFilled || !holding ? (
        <RefusalNotice refusal={{ reason: hasExitFilled ? 'exit-filled' : 'no-position' }} />
      ) : (
        <QuoteNotice pool={pool} refusal={refusal} onRetry={refresh} />
      )}
    </ConfirmBar>
  );

  return (
    <Sheet isSmall prefix="Exits:" pool={pool} pinned={bar}>
      <TermsLine priceUsd={priceUsd} />
      {held && <RemoveButtons held={held} isLocked={isBusy} onRemove={(kind) => remove([kind])} />}
      {holding && (
        <ExitInputs form={form} held={held} size={holding} priceUsd={priceUsd} isLocked={isBusy} />
      )}
    </Sheet>
  );
}
