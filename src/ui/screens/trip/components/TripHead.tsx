import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TripWithEntries } from '@/lib/review/tripEntries';
import type { Holding } from '@/types/book';
import type { DecisionNote } from '@/types/records';
import { FlatteryNotices } from '@/ui/screens/trip/components/FlatteryNotices';
import { HindsightCard } from '@/ui/screens/trip/components/HindsightCard';
import { ResultSoFar } from '@/ui/screens/trip/components/OpenPosition';
import { TripChart } from '@/ui/screens/trip/components/TripChart';
import { TripFacts } from '@/ui/screens/trip/components/TripFacts';
import { TripResult } from '@/ui/screens/trip/components/TripResult';
import { styles } from '@/ui/screens/trip/styles/TripHead.styles';
import { DamageNotice } from '@/ui/shared/components/DamageNotice';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { NoteCard } from '@/ui/shared/connected/NoteCard';

interface Props {
  found: TripWithEntries;
  /** Set while the trip is open. */
  holding: Holding | undefined;
  note: DecisionNote | undefined;
}

export function TripHead({ found, holding, note }: Props): ReactNode {
  const { trip, damagedPages } = found;
  return (
    <>
      <View style={styles.part}>
        <DamageNotice pages={damagedPages} />
        {holding ? (
          <ResultSoFar holding={holding} trip={trip} />
        ) : (
          <TripResult
            label={damagedPages > 0 ? 'Result (may be incomplete)' : 'Result'}
            resultCents={trip.realizedCents}
            spentCents={trip.spentCents}
          />
        )}
        <FlatteryNotices found={found} />
      </View>
      <TripChart key={trip.last.id} found={found} />
      <View style={styles.part}>
        <TripFacts found={found} holding={holding} />
        {note && <NoteCard title="Notes at entry" note={note} />}
        <HindsightCard found={found} />
        <SectionHeading text="Trades" />
      </View>
    </>
  );
}
