import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasCandles } from '@/hooks/useCandles';
import type { Work } from '@/hooks/useReviewWork';
import type { TripWithEntries } from '@/lib/review/tripEntries';
import type { Holding } from '@/types/book';
import { FlatteryNotices } from '@/ui/screens/trip/components/FlatteryNotices';
import { HindsightCard } from '@/ui/screens/trip/components/HindsightCard';
import { TripChart } from '@/ui/screens/trip/components/TripChart';
import { HeldFacts, TripFacts } from '@/ui/screens/trip/components/TripFacts';
import { ResultSoFar, TripResult } from '@/ui/screens/trip/components/TripResult';
import { styles } from '@/ui/screens/trip/styles/TripHead.styles';
import { DamageNotice } from '@/ui/shared/components/DamageNotice';
import { FactCard } from '@/ui/shared/components/FactCard';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';
import { NoteCard } from '@/ui/shared/connected/NoteCard';

interface Props {
  work: Work<TripWithEntries | null>;
  /** Set while the trip is open. */
  holding: Holding | undefined;
}

export function TripHead({ work, holding }: Props): ReactNode {
  const hasChart = useHasCandles();
  const found = work.result ?? undefined;
  const note = found?.entries[0]?.note;
  return (
    <>
      <View style={styles.part}>
        {holding ? (
          <ResultSoFar holding={holding} found={found} />
        ) : (
          <TripResult label="Result" found={found} unrealizedCents={0n} />
        )}
        <WorkStatus work={work} subject="this trip" />
        <DamageNotice pages={found?.damagedPages ?? 0} />
        {found && <FlatteryNotices found={found} />}
      </View>
      {hasChart && (
        <View style={styles.chart}>
          {found && <TripChart key={found.trip.last.id} found={found} />}
        </View>
      )}
      <View style={styles.part}>
        {(holding ?? found) && (
          <FactCard>
            {holding && <HeldFacts holding={holding} />}
            {found && <TripFacts found={found} />}
          </FactCard>
        )}
        {note && <NoteCard title="Notes at entry" note={note} />}
        {found && <HindsightCard found={found} />}
        {found && <SectionHeading text="Trades" />}
      </View>
    </>
  );
}
