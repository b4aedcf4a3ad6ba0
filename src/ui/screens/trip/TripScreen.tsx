import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHolding } from '@/hooks/useHolding';
import { useMomentText } from '@/hooks/useMomentText';
import { useTrip } from '@/hooks/useTrip';
import type { TripWithEntries } from '@/lib/review/tripEntries';
import { symbolText } from '@/lib/text/symbol';
import type { Holding } from '@/types/book';
import type { StackProps } from '@/ui/navigation/routes';
import { TradeRow } from '@/ui/screens/history/components/TradeRow';
import { HeldFacts } from '@/ui/screens/trip/components/OpenPosition';
import { TripHead } from '@/ui/screens/trip/components/TripHead';
import { AppText } from '@/ui/shared/components/AppText';
import { BlankPanel } from '@/ui/shared/components/BlankPanel';
import { FactCard } from '@/ui/shared/components/FactCard';
import { Page } from '@/ui/shared/components/Page';
import { RowList } from '@/ui/shared/components/RowList';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';
import { NoteCard } from '@/ui/shared/connected/NoteCard';
import { SourceTag } from '@/ui/shared/connected/SourceTag';
import { layout } from '@/ui/shared/styles/layout';

function TripList({ found, holding }: { found: TripWithEntries; holding?: Holding }): ReactNode {
  const momentText = useMomentText();
  const { entries } = found;
  return (
    <RowList
      data={entries}
      initialNumToRender={4}
      keyExtractor={({ trade }) => trade.id}
      ListHeaderComponent={<TripHead found={found} holding={holding} note={entries[0]?.note} />}
      renderItem={({ item, index }) => (
        <>
          <TradeRow entry={item} when={momentText(item.trade.createdAt)} />
          {index > 0 && item.note && (
            <View style={layout.banner}>
              <NoteCard title="Notes on this buy" note={item.note} />
            </View>
          )}
        </>
      )}
    />
  );
}

export function TripScreen({ route }: StackProps<'Trip'>): ReactNode {
  const { token, tradeId } = route.params;
  const work = useTrip(token, tradeId);
  const holding = useHolding(token);
  const found = work.result;
  const isOpen = holding !== undefined && (found ? found.trip.isOpen : work.isOpenSoFar);
  const subtitle = (
    <AppText variant="caption" tone="muted" numberOfLines={1}>
      {isOpen ? 'Round trip, still open' : 'Round trip'}
    </AppText>
  );
  return (
    <Page title={symbolText(token)} subtitle={subtitle} isPushed accessory={<SourceTag />}>
      {found && <TripList found={found} holding={isOpen ? holding : undefined} />}
      {found === null && (
        <BlankPanel
          title="This trip could not be read"
          detail="Its trades are not in your history."
        />
      )}
      {found === undefined && (
        <View style={layout.content}>
          {isOpen && (
            <FactCard>
              <HeldFacts holding={holding} />
            </FactCard>
          )}
          <WorkStatus work={work} subject="this trip" />
        </View>
      )}
    </Page>
  );
}
