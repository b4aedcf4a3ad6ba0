import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DiscoverList } from '@/hooks/useDiscoverList';
import { countText } from '@/lib/money/display';
import { ListAge } from '@/ui/screens/discover/components/ListAge';
import { SmallChip } from '@/ui/screens/discover/components/SmallChip';
import { SortChips } from '@/ui/screens/discover/components/SortChips';
import { styles } from '@/ui/screens/discover/styles/ListBar.styles';
import { ListNotice } from '@/ui/shared/connected/ListNotice';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  list: DiscoverList;
  /** The user has asked for the rows in a new order. */
  onReorder(): void;
}

/** One line over the rows: their order and age, or else why they are not fresh. */
export function ListBar({ list, onReorder }: Props): ReactNode {
  const { rows, fault, fetchedAtMs, waiting } = list;
  if (fault) {
    return (
      <View style={layout.banner}>
        <ListNotice
          fault={fault}
          fetchedAtMs={rows ? fetchedAtMs : undefined}
          onRetry={list.refresh}
        />
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      {list.isSortable && (
        <SortChips
          sort={list.sort}
          onChoose={(by) => {
            list.sortBy(by);
            onReorder();
          }}
        />
      )}
      {waiting > 0 ? (
        <SmallChip
          isLit
          testID="new-launches"
          text={`${waiting} new`}
          label={`Show ${countText(waiting, 'new launch', 'new launches')}`}
          style={styles.end}
          onPress={() => {
            list.takeIn();
            onReorder();
          }}
        />
      ) : (
        fetchedAtMs !== null && <ListAge fetchedAtMs={fetchedAtMs} />
      )}
    </View>
  );
}
