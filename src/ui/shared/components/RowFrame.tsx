import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHAINS } from '@/constants/chains';
import { unfolded } from '@/lib/money/display';
import { symbolText } from '@/lib/text/symbol';
import type { PoolRef } from '@/types/market';
import { AppText } from '@/ui/shared/components/AppText';
import { styles } from '@/ui/shared/components/styles/RowFrame.styles';
import { Tag } from '@/ui/shared/components/Tag';
import { layout } from '@/ui/shared/styles/layout';
import type { Tone } from '@/ui/shared/styles/palette';

export interface RowLine {
  left: string;
  right: string;
  tone?: Tone;
}

interface Props {
  pool: PoolRef;
  /** Muted, after the symbol. */
  suffix?: string;
  tags?: ReactNode;
  figure?: string;
  figureTone?: Tone;
  lines: RowLine[];
}

/** The inside of every token row: symbol, tags and a figure, above lines of detail. */
export function RowFrame({ pool, suffix, tags, figure, figureTone, lines }: Props): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={layout.spread}>
        <View style={styles.name}>
          <AppText variant="strong" numberOfLines={1} style={layout.shrink}>
            {symbolText(pool)}
            {suffix !== undefined && (
              <AppText variant="caption" tone="muted">{`\u200e${suffix}`}</AppText>
            )}
          </AppText>
          <Tag text={CHAINS[pool.chainId].badge} />
          {tags}
        </View>
        {figure !== undefined && (
          <AppText
            variant="strong"
            tone={figureTone}
            aria-label={unfolded(figure)}
            numberOfLines={1}
            style={styles.right}
          >
            {figure}
          </AppText>
        )}
      </View>
      {lines.map(({ left, right, tone = 'muted' }, index) => (
        <View key={index} style={layout.spread}>
          <AppText
            aria-label={unfolded(left)}
            variant="detail"
            tone="muted"
            numberOfLines={1}
            style={styles.left}
          >
            {left}
          </AppText>
          <AppText
            aria-label={unfolded(right)}
            variant="detail"
            tone={tone}
            numberOfLines={1}
            style={styles.right}
          >
            {right}
          </AppText>
        </View>
      ))}
    </View>
  );
}
