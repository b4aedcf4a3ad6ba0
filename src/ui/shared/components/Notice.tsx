import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from '@/ui/shared/components/AppText';
import { styles } from '@/ui/shared/components/styles/Notice.styles';
import { Tap } from '@/ui/shared/components/Tap';
import { fills } from '@/ui/shared/styles/tones';

const LOOKS = {
  info: { tone: 'text', fill: 'noticeFill' },
  caution: { tone: 'amber', fill: 'amberFill' },
  problem: { tone: 'warning', fill: 'warningFill' },
} as const;

export interface NoticeProps {
  kind?: keyof typeof LOOKS;
  /** Announced when it appears or changes. */
  title?: string;
  /** Not announced, so it may tick. */
  detail?: string;
  action?: { label: string; onPress(): void; disabled?: boolean };
}

export function Notice({ kind = 'info', title, detail, action }: NoticeProps): ReactNode {
  const { tone, fill } = LOOKS[kind];
  useAnnouncement(title);
  return (
    <View style={[styles.notice, fills[fill]]}>
      <View style={styles.words}>
        {title !== undefined && (
          <AppText role="alert" variant="chip" tone={tone}>
            {title}
          </AppText>
        )}
        {detail !== undefined && (
          <AppText variant="caption" tone={tone}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Tap {...action}>
          <AppText variant="chip" tone={tone} style={styles.action}>
            {action.label}
          </AppText>
        </Tap>
      )}
    </View>
  );
}
