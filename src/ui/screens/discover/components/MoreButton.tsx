import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Refresh } from '@/hooks/usePolling';
import { useTask } from '@/hooks/useTask';
import type { MarketFault } from '@/lib/market/marketData';
import { Button } from '@/ui/shared/components/Button';
import { ListNotice } from '@/ui/shared/connected/ListNotice';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  /** How the last try failed, if it did. */
  fault: MarketFault | null;
  onLoad: Refresh;
}

export function MoreButton({ fault, onLoad }: Props): ReactNode {
  const load = useTask(onLoad);
  return (
    <View style={layout.content}>
      {fault ? (
        <ListNotice fault={fault} onRetry={onLoad} />
      ) : (
        <Button kind="outlined" label="Load more" busy={load.isRunning} onPress={load.run} />
      )}
    </View>
  );
}
