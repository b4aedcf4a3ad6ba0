import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Work } from '@/hooks/useReviewWork';
import { CAUSE_WORDS } from '@/lib/quotes/wording';
import { AppText } from '@/ui/shared/components/AppText';
import { styles } from '@/ui/shared/components/styles/WorkStatus.styles';
import { Tap } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  work: Work<unknown>;
  /** What is awaited, as in "the curve". */
  subject: string;
}

/** Stands in for a result that is slow or has failed. Quick work shows nothing. */
export function WorkStatus({ work, subject }: Props): ReactNode {
  const { result, progress, fault, retry } = work;
  if (result !== undefined) return null;
  if (progress !== null) {
    const percent = Math.floor(progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        aria-label={`Working out ${subject}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        testID="work-progress"
        style={styles.progress}
      >
        <AppText variant="detail" tone="muted">{`Working out ${subject}: ${percent}%`}</AppText>
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </View>
    );
  }
  if (!fault) return null;
  return (
    <View style={layout.row}>
      <AppText variant="caption" tone="amber" style={layout.fill}>
        {fault === 'failed'
          ? `Could not work out ${subject}.`
          : `${CAUSE_WORDS[fault].name}. Past prices are needed for ${subject}.`}
      </AppText>
      {fault !== 'offline' && (
        <Tap label={`Retry ${subject}`} onPress={retry}>
          <AppText variant="chip" tone="mint">
            Retry
          </AppText>
        </Tap>
      )}
    </View>
  );
}
