import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHAINS } from '@/constants/chains';
import { symbolText } from '@/lib/text/symbol';
import type { PoolRef } from '@/types/market';
import { AppText, type AppTextProps } from '@/ui/shared/components/AppText';
import { HAS_LARGE_TEXT, styles } from '@/ui/shared/components/styles/RowFrame.styles';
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
  /** Fills what room is left between name and figure. */
  chart?: ReactNode;
}

function cell(text: string, props: AppTextProps, key?: number): ReactNode {
  return (
    <AppText key={key} variant="detail" tone="muted" numberOfLines={1} {...props}>
      {text}
    </AppText>
  );
}

/** The inside of every token row: symbol, tags and a figure, above lines of detail. */
export function RowFrame(props: Props): ReactNode {
  const { pool, suffix, tags, figure, figureTone = 'text', lines, chart } = props;
  const hasColumns = chart !== undefined && !HAS_LARGE_TEXT;
  const name = (
    <View style={[styles.name, !hasColumns && styles.left]}>
      <AppText variant="strong" numberOfLines={1} style={layout.shrink}>
        {symbolText(pool)}
        {suffix !== undefined && (
          <AppText variant="caption" tone="muted">
            {suffix}
          </AppText>
        )}
      </AppText>
      <Tag text={CHAINS[pool.chainId].badge} />
      {tags}
    </View>
  );
  const main =
    figure !== undefined &&
    cell(figure, { variant: 'strong', tone: figureTone, style: styles.right });
  const rights = lines.map(({ right, tone = 'muted' }, index) =>
    cell(right, { tone, style: styles.right }, index)
  );

  if (hasColumns) {
    return (
      <View style={[styles.frame, styles.columns]}>
        <View style={styles.names}>
          {name}
          {lines.map(({ left }, index) => cell(left, {}, index))}
        </View>
        <View style={styles.chart}>{chart}</View>
        <View style={styles.figures}>
          {main}
          {rights}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <View style={layout.spread}>
        {name}
        {main}
      </View>
      {lines.map(({ left }, index) => (
        <View key={index} style={layout.spread}>
          {cell(left, { style: styles.left })}
          {rights[index]}
        </View>
      ))}
    </View>
  );
}
