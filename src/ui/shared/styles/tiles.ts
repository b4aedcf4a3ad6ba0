import { radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

/** An outlined surface, such as a preset or a field. */
export const TILE = {
  borderWidth: 1,
  borderColor: palette.teal,
  borderRadius: radii.control,
  backgroundColor: palette.card,
};
export const LIT_TILE = { borderColor: palette.mint, backgroundColor: palette.teal };
