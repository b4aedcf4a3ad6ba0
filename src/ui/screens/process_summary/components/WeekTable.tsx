import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Weeks } from '@/lib/discipline/summary';
import { styles } from '@/ui/screens/process_summary/styles/WeekTable.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { FactCard } from '@/ui/shared/components/FactCard';

export type Figure<Figures> = [label: string, textOf: (figures: Figures) => string];

interface Props<Figures> {
  title: string;
  figures: Figure<Figures>[];
  /** Null for the locked preview. */
  weeks: Weeks<Figures> | null;
  testID: string;
}

const [THIS_WEEK, LAST_WEEK] = ['Last 7 days', 'Previous 7'];

export function WeekTable<Figures>({ title, figures, weeks, testID }: Props<Figures>): ReactNode {
  return (
    <FactCard title={title}>
      <View aria-hidden style={styles.pair}>
        {[THIS_WEEK, LAST_WEEK].map((week) => (
          <AppText key={week} variant="caption" tone="muted" style={styles.value}>
            {week}
          </AppText>
        ))}
      </View>
      {figures.map(([label, textOf], index) => {
        const [now, before] = weeks
          ? [textOf(weeks.thisWeek), textOf(weeks.lastWeek)]
          : ['Locked', 'Locked'];
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${now} in the last 7 days, ${before} in the 7 before`}
            style={styles.row}
          >
            <AppText tone="muted" style={styles.label}>
              {label}
            </AppText>
            <View style={styles.pair}>
              <AppText
                testID={`${testID}-${index}`}
                variant="value"
                tone={weeks ? 'text' : 'muted'}
                style={styles.value}
              >
                {now}
              </AppText>
              <AppText
                testID={`${testID}-${index}-before`}
                variant="value"
                tone="muted"
                style={styles.value}
              >
                {before}
              </AppText>
            </View>
          </View>
        );
      })}
    </FactCard>
  );
}
