import { memo, type ReactNode } from 'react';

import { useLuck } from '@/hooks/useReview';
import { useSimulator } from '@/hooks/useSimulator';
import { countText, signedUsdText } from '@/lib/money/display';
import { LUCK_TRIPS, pickerAt, PICKERS, type Luck } from '@/lib/review/luck';
import type { Trip } from '@/types/review';
import { LuckSpread } from '@/ui/screens/review/components/LuckSpread';
import { Statement } from '@/ui/screens/review/components/Statement';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';

const ALL_PICKERS = countText(PICKERS, 'random picker');

function noteOn(luck: Luck): string {
  const [low, high] = [pickerAt(luck, 0.05), pickerAt(luck, 0.95)];
  const isUsual = Math.max(luck.worseCount, luck.betterCount) <= 0.95 * PICKERS;
  return [
    `Each copied your last ${luck.tripCount} trips, at your sizes and times, in random pools of the same kind.`,
    `Nine in ten ended between ${signedUsdText(low)} and ${signedUsdText(high)}.`,
    isUsual
      ? 'Luck alone gives results like yours.'
      : 'One in ten ends outside that by luck alone.',
    luck.leftOutCount > 0 &&
      `This is incomplete: ${countText(luck.leftOutCount, 'trip')} had no prices to compare.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function leadOn({ worseCount, betterCount }: Luck): string {
  const count = Math.max(worseCount, betterCount);
  if (count === 0) return `All ${ALL_PICKERS} did the same as you`;
  const way = worseCount > betterCount ? 'worse' : 'better';
  return `${count === PICKERS ? 'All' : `${count} of`} ${ALL_PICKERS} did ${way} than you`;
}

export const LuckStatement = memo(function LuckStatement({
  closed,
}: {
  closed: readonly Trip[];
}): ReactNode {
  const work = useLuck(closed);
  if (!useSimulator().connection.market.peerPrices) return null;
  const luck = work.result;
  const tripCount = luck?.tripCount ?? closed.length;
  if (tripCount < LUCK_TRIPS.min) {
    return (
      <Statement
        lead="Too few trips to compare with luck"
        note={`With ${LUCK_TRIPS.min} closed trips, ${ALL_PICKERS} copy your trades in other pools. This range has ${tripCount} to copy.`}
      />
    );
  }
  return (
    <Statement lead={luck ? leadOn(luck) : 'Was it luck?'} note={luck && noteOn(luck)}>
      <WorkStatus work={work} subject="the comparison" />
      {luck && <LuckSpread luck={luck} />}
    </Statement>
  );
});
