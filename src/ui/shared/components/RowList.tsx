import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { FlatList, RefreshControl, type FlatListProps } from 'react-native';

import type { Task } from '@/hooks/useTask';
import { palette } from '@/ui/shared/styles/palette';

interface Props<Item> extends FlatListProps<Item> {
  ref?: RefObject<FlatList<Item> | null>;
  /** Pulling the list down runs this. */
  refresh?: Task<unknown>;
}

/** A screen's list. A tap on the active tab takes it back to the top. */
export function RowList<Item>({ ref, refresh, ...rest }: Props<Item>): ReactNode {
  const ownRef = useRef<FlatList<Item>>(null);
  const list = ref ?? ownRef;
  useScrollToTop(list);
  // On iOS the spinner pushes the rows down, so it shows for a pull and not for the button.
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !refresh?.isRunning) setIsPulled(false);
  return (
    <FlatList
      ref={list}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        refresh && (
          <RefreshControl
            refreshing={isPulled}
            onRefresh={() => {
              setIsPulled(true);
              refresh.run();
            }}
            tintColor={palette.mint}
            colors={[palette.mint]}
            progressBackgroundColor={palette.hairline}
          />
        )
      }
      {...rest}
    />
  );
}
