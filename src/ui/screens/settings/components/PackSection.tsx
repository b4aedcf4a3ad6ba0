import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBook } from '@/hooks/useLive';
import { useUnlock } from '@/hooks/useUnlock';
import { RulesForm } from '@/ui/screens/settings/components/RulesForm';
import { OptionRow } from '@/ui/shared/components/OptionRow';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { PackOffer } from '@/ui/shared/connected/PackOffer';
import { PauseNotice } from '@/ui/shared/connected/PauseNotice';
import { layout } from '@/ui/shared/styles/layout';

export function PackSection(): ReactNode {
  const isOwned = useBook(({ settings }) => settings.packOwned);
  const restore = useUnlock('restore');
  return (
    <View style={layout.close}>
      <SectionHeading text={isOwned ? 'Discipline pack · owned' : 'Discipline pack'} />
      <PauseNotice />
      {isOwned ? <RulesForm /> : <PackOffer testID="settings-purchase" />}
      <OptionRow
        testID="settings-restore"
        icon="sync"
        label="Restore purchase"
        disabled={restore.isRunning}
        onPress={restore.run}
      />
    </View>
  );
}
