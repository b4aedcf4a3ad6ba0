import type { ReactNode } from 'react';

import { Credits } from '@/ui/screens/settings/components/Credits';
import { DataSection } from '@/ui/screens/settings/components/DataSection';
import { PackSection } from '@/ui/screens/settings/components/PackSection';
import { LegalPoints } from '@/ui/shared/components/LegalPoints';
import { Page } from '@/ui/shared/components/Page';
import { Scroller } from '@/ui/shared/components/Scroller';
import { StorageNotice } from '@/ui/shared/connected/StorageNotice';
import { layout } from '@/ui/shared/styles/layout';

export function SettingsScreen(): ReactNode {
  return (
    <Page title="Settings">
      <Scroller contentContainerStyle={[layout.content, layout.sections]}>
        <StorageNotice />
        <PackSection />
        <DataSection />
        <LegalPoints />
        <Credits />
      </Scroller>
    </Page>
  );
}
