import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSimulator } from '@/hooks/useSimulator';
import { hasRound } from '@/stores/replay/storedRound';
import { AppText } from '@/ui/shared/components/AppText';
import { Icon } from '@/ui/shared/components/Icon';
import { Tap } from '@/ui/shared/components/Tap';
import { styles } from '@/ui/shared/connected/styles/ReplayRow.styles';
import { layout } from '@/ui/shared/styles/layout';

/** The way into Replay, or back into the round in progress. */
export function ReplayRow({ testID = 'replay-open' }: { testID?: string }): ReactNode {
  const host = useSimulator();
  const navigation = useNavigation();
  if (!host.connection.market.replay) return null;
  const open = async (): Promise<void> =>
    navigation.navigate((await hasRound(host)) ? 'Round' : 'Rounds');
  return (
    <Tap testID={testID} label={null} onPress={() => void open()} style={[layout.row, styles.row]}>
      <Icon name="play" size={16} tone="mint" />
      <AppText variant="chip" tone="mint">
        Replay
      </AppText>
      <AppText variant="caption" numberOfLines={1} style={layout.fill}>
        Hours of trading in 3 minutes
      </AppText>
      <Icon name="chevron-right" size={16} tone="mint" />
    </Tap>
  );
}
