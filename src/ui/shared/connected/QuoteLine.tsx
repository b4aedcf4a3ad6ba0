import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBadge } from '@/hooks/useQuote';
import { STATUS_MEANINGS } from '@/lib/quotes/wording';
import { quoteStatusSchema, type PoolRef } from '@/types/market';
import { AppText } from '@/ui/shared/components/AppText';
import { Dialog } from '@/ui/shared/components/Dialog';
import { Icon } from '@/ui/shared/components/Icon';
import { StatusTag } from '@/ui/shared/connected/QuoteBadge';
import { SourceTag } from '@/ui/shared/connected/SourceTag';
import { styles } from '@/ui/shared/connected/styles/QuoteLine.styles';
import { Tap } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  pool: PoolRef;
  testID: string;
}

function TickingBadge({ pool, testID, onPress }: Props & { onPress(): void }): ReactNode {
  const badge = useBadge(pool);
  return (
    <Tap
      testID={testID}
      label={`Quote status: ${badge.text}. Explain`}
      onPress={onPress}
      style={layout.row}
    >
      <StatusTag {...badge} />
      <Icon name="info" size={12} tone="muted" />
    </Tap>
  );
}

/** The badge, which explains the three statuses when tapped. */
export const QuoteStatusButton = memo(function QuoteStatusButton(props: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <TickingBadge {...props} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title="Quote status" onClose={() => setOpen(false)}>
          {quoteStatusSchema.options.map((status) => (
            <View key={status} style={styles.meaning}>
              <StatusTag status={status} />
              <AppText>{STATUS_MEANINGS[status]}</AppText>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
});

/** The badge, opposite the data's source. */
export const QuoteLine = memo(function QuoteLine(props: Props): ReactNode {
  return (
    <View style={layout.spread}>
      <QuoteStatusButton {...props} />
      <SourceTag />
    </View>
  );
});
