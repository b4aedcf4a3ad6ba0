import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSimulator } from '@/hooks/useSimulator';
import { useUnlock } from '@/hooks/useUnlock';
import { AppText } from '@/ui/shared/components/AppText';
import { Button } from '@/ui/shared/components/Button';
import { layout } from '@/ui/shared/styles/layout';

export function PackOffer({ testID }: { testID: string }): ReactNode {
  const { pack } = useSimulator();
  const purchase = useUnlock('purchase');
  return (
    <View style={layout.close}>
      <AppText>
        The discipline pack adds notes on each buy, a cap for each position, optional pauses and a
        seven-day summary. It is bought once, gives no signals and never blocks a sell.
      </AppText>
      <Button testID={testID} label="Purchase" busy={purchase.isRunning} onPress={purchase.run} />
      <AppText variant="caption" tone="muted">
        {pack.notice}
      </AppText>
    </View>
  );
}
