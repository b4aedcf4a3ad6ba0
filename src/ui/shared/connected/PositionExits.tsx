import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useQuoteFault } from '@/hooks/useQuote';
import { useSimulator } from '@/hooks/useSimulator';
import { listingOf } from '@/lib/market/identity';
import { exitsText } from '@/lib/trading/exitWords';
import type { Holding } from '@/types/book';
import { AppText } from '@/ui/shared/components/AppText';
import { Icon } from '@/ui/shared/components/Icon';
import { Tap } from '@/ui/shared/components/Tap';
import { styles } from '@/ui/shared/connected/styles/PositionExits.styles';
import { layout } from '@/ui/shared/styles/layout';

function WaitingLine(): ReactNode {
  const fault = useQuoteFault();
  const isOffline = fault === 'offline' || fault === 'unreachable';
  return (
    fault && (
      <AppText variant="caption" tone="amber">
        {isOffline ? 'Offline, exits wait.' : 'With no answer from the provider, exits wait.'} A
        level reached meanwhile still fills at its own price and time, unless you sell some first.
      </AppText>
    )
  );
}

/** A position's stop and target, in a row that opens their sheet. */
export function PositionExits({ holding }: { holding: Holding }): ReactNode {
  const navigation = useNavigation();
  const isOffered = useSimulator().exits.isOffered;
  const levels = exitsText(holding.exits);
  if (!isOffered && levels === null) return null;
  return (
    <Tap
      testID="position-exits"
      label={null}
      onPress={() => navigation.navigate('Exits', { pool: listingOf(holding) })}
      style={layout.row}
    >
      <View style={styles.words}>
        <AppText variant="value" tone={levels === null ? 'mint' : 'text'}>
          {levels ?? 'Set a stop or target'}
        </AppText>
        {levels !== null && <WaitingLine />}
      </View>
      <Icon name="chevron-right" size={18} tone="mint" />
    </Tap>
  );
}
