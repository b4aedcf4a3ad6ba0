import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { CHART_CREDIT } from '@/constants/legal';
import { useSimulator } from '@/hooks/useSimulator';
import { OptionRow } from '@/ui/shared/components/OptionRow';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { TextFact } from '@/ui/shared/components/TextFact';

export function Credits(): ReactNode {
  const { credits } = useSimulator().source;
  return (
    <View>
      <SectionHeading text="Credits" />
      <TextFact label="Pool discovery" text={credits.discovery} />
      <TextFact label="Quotes and pair information" text={credits.quotes} />
      <TextFact
        label="Type and icons"
        text="Inter and Newsreader (SIL Open Font License), Octicons (MIT)"
      />
      <TextFact label="Charts" text={CHART_CREDIT.notice} />
      <OptionRow
        testID="settings-chart-credit"
        role="link"
        icon="link-external"
        label="www.tradingview.com"
        // A phone with no browser refuses, and the address is on screen anyway.
        onPress={() => void Linking.openURL(CHART_CREDIT.url).catch(() => undefined)}
      />
    </View>
  );
}
