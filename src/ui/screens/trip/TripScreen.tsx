import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHolding } from '@/hooks/useHolding';
import { useMomentText } from '@/hooks/useMomentText';
import { useTrip } from '@/hooks/useTrip';
import { symbolText } from '@/lib/text/symbol';
import type { StackProps } from '@/ui/navigation/routes';
import { TradeRow } from '@/ui/screens/history/components/TradeRow';
import { TripHead } from '@/ui/screens/trip/components/TripHead';
import { AppText } from '@/ui/shared/components/AppText';
import { BlankPanel } from '@/ui/shared/components/BlankPanel';
import { Page } from '@/ui/shared/components/Page';
import { RowList } from '@/ui/shared/components/RowList';
import { NoteCard } from '@/ui/shared/connected/NoteCard';
import { SourceTag } from '@/ui/shared/connected/SourceTag';
import { layout } from '@/ui/shared/styles/layout';

export function TripScreen({ route }: StackProps<'Trip'>): ReactNode {
  const { token, tradeId } = route.params;
  const momentText = useMomentText();
  const work = useTrip(token, tradeId);
  const held = useHolding(token);
  const holding = work.isOpen ? held : undefined;
  const subtitle = (
    <AppText variant="caption" tone="muted" numberOfLines={1}>
      {holding ? 'Round trip, still open' : 'Round trip'}
    </AppText>
  );
  return (
    <Page title={symbolText(token)} subtitle={subtitle} isPushed accessory={<SourceTag />}>
      {work.result === null ? (
        <BlankPanel
          title="This trip could not be read"
          detail="Its trades are not in your history."
        />
      ) : (
        <RowList
          data={work.result?.entries}
          initialNumToRender={2}
          keyExtractor={({ trade }) => trade.id}
          ListHeaderComponent={<TripHead work={work} holding={holding} />}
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
      )}
    </Page>
  );
}
