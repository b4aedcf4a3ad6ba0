import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSimulator } from '@/hooks/useSimulator';
import { DataSection } from '@/ui/screens/settings/components/DataSection';
import { PackSection } from '@/ui/screens/settings/components/PackSection';
import { LegalPoints } from '@/ui/shared/components/LegalPoints';
import { Page } from '@/ui/shared/components/Page';
import { Scroller } from '@/ui/shared/components/Scroller';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { TextFact } from '@/ui/shared/components/TextFact';
import { layout } from '@/ui/shared/styles/layout';

export function SettingsScreen(): ReactNode {
  const { credits } = useSimulator().source;
  return (
    <Page title="Settings">
      <Scroller contentContainerStyle={[layout.content, layout.sections]}>
        <PackSection />
        <DataSection />
        <LegalPoints />
        <View>
          <SectionHeading text="Credits" />
          <TextFact label="Pool discovery" text={credits.discovery} />
          <TextFact label="Quotes and pair information" text={credits.quotes} />
          <TextFact
            label="Type and icons"
            text="Inter and Newsreader (SIL Open Font License), Octicons (MIT)"
          />
        </View>
      </Scroller>
    </Page>
  );
}
