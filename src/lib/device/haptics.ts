import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const STYLES = {
  /** Rows and chips. */
  browse: ImpactFeedbackStyle.Light,
  /** Tabs, presets and main buttons. */
  act: ImpactFeedbackStyle.Medium,
  /** Segments, the star, copy and confirm. */
  commit: ImpactFeedbackStyle.Rigid,
};

export type Touch = keyof typeof STYLES;

export function playHaptic(touch: Touch): void {
  // A device with no motor rejects, which must not fail the tap.
  impactAsync(STYLES[touch]).catch(() => undefined);
}
