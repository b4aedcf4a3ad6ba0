import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSimulator } from '@/hooks/useSimulator';
import { assert } from '@/lib/assert';
import { afterFrame } from '@/lib/delay';
import type { Root } from '@/lib/storage/format';
import type { Simulator } from '@/stores/simulator';
import type { Book } from '@/types/book';

export type Feed = 'record' | 'quotes' | 'connection' | 'clock';

/**
 * Reads from the stores, and redraws when the result changes, compared shallowly. A hidden screen
 * hears nothing, and catches up when it is shown. `feeds` must be a constant. With `isLate`, a
 * change is heard once the rest of the screen has drawn it.
 */
export function useLive<Value>(
  feeds: readonly Feed[],
  read: (simulator: Simulator) => Value,
  { isLate = false } = {}
): Value {
  const simulator = useSimulator();
  const navigation = useNavigation();
  const select = useShallow(read);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const hear = isLate ? () => afterFrame().then(onChange) : onChange;
      const ifShown = (): void => void (navigation.isFocused() && hear());
      const stops = feeds.map((feed) => simulator[feed].store.subscribe(ifShown));
      stops.push(navigation.addListener('focus', onChange));
      return () => stops.forEach((stop) => stop());
    },
    [feeds, isLate, navigation, simulator]
  );
  return useSyncExternalStore(subscribe, () => select(simulator));
}

export function rootOf({ record }: Simulator): Root {
  const root = record.root();
  assert(root, 'screens are mounted only over an open record');
  return root;
}

export const drawnNowMs = ({ clock }: Simulator): number => clock.store.getState().nowMs;

const RECORD = ['record'] as const;
const CLOCK = ['clock'] as const;
const CONNECTION = ['connection'] as const;

export const useRoot = (): Root => useLive(RECORD, rootOf);

export function useBook<Value>(select: (book: Book) => Value): Value {
  return useLive(RECORD, (simulator) => select(rootOf(simulator).book));
}

export function useTicking<Value>(select: (nowMs: number) => Value): Value {
  return useLive(CLOCK, (simulator) => select(drawnNowMs(simulator)));
}

export const useOnline = (): boolean =>
  useLive(CONNECTION, ({ connection }) => connection.store.getState().online);
