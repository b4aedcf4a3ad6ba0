import type { ReactNode } from 'react';

import { usdText } from '@/lib/money/display';
import { Bars } from '@/ui/screens/review/components/Bars';
import { Statement } from '@/ui/screens/review/components/Statement';
import { toneOf } from '@/ui/shared/styles/palette';

interface Props {
  /** As in "Since you started". */
  period: string;
  realizedCents: bigint;
  /** The change in equity. Null where a price for it is missing, and undefined until it is known. */
  changeCents: bigint | null | undefined;
  isWholeRecord: boolean;
}

export function ResultStatement(props: Props): ReactNode {
  const { period, realizedCents, changeCents, isWholeRecord } = props;
  const realized = {
    label: 'Realized by selling',
    amountCents: realizedCents,
    testID: 'review-realized',
  };
  if (typeof changeCents !== 'bigint') {
    const note = 'This is incomplete: it leaves out positions, for want of a price.';
    return (
      <Statement lead={period} note={changeCents === null ? note : undefined}>
        <Bars bars={[realized]} />
      </Statement>
    );
  }
  const unrealizedCents = changeCents - realizedCents;
  const label = isWholeRecord ? 'Unrealized, still held' : 'Change in unrealized';
  const direction = changeCents > 0 ? 'up' : 'down';
  const size = usdText(changeCents < 0 ? -changeCents : changeCents);
  const isHidingLoss = realizedCents > 0 && changeCents < 0;
  return (
    <Statement
      lead={`${period}, you are`}
      figure={{
        text: changeCents ? `${direction}\u00a0${size}` : 'even',
        tone: changeCents ? toneOf(changeCents) : 'text',
        testID: 'review-result',
      }}
      note={
        isHidingLoss ? 'A loss counts before it is sold, so your sells tell only part.' : undefined
      }
    >
      <Bars bars={[realized, { label, amountCents: unrealizedCents }]} />
    </Statement>
  );
}
