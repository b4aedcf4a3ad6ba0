import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic, type Touch } from '@/lib/device/haptics';
import { styles } from '@/ui/shared/components/styles/Tap.styles';
import { admitTap, type TapEvent } from '@/ui/shared/components/tapGuard';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  touch?: Touch;
  /** For a control that is meant to be tapped quickly again, and stays where it is. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row has a null label, and is named by the text inside it. */
type Props = Omit<TapProps, 'label'> & { label: string | null };

/** The base of everything tappable: a label, a thumb-sized area, a pressed look and a haptic. */
export function Tap({
  label,
  onPress,
  touch = 'browse',
  role = 'button',
  repeats = false,
  style,
  ...rest
}: Props): ReactNode {
  const press = (event?: TapEvent): void => {
    if (!repeats && !admitTap(event)) return;
    playHaptic(touch);
    onPress();
  };
  // In a browser, Pressable answers the space bar only on buttons.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault(): void }): void {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      press();
    },
  };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      aria-label={label ?? undefined}
      onPress={press}
      style={({ pressed }) => [
        styles.area,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}
