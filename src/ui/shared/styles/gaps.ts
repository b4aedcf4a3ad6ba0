export const gaps = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
  gutter: 16,
  sheet: 20,
} as const;

export const radii = { badge: 4, control: 8, dialog: 12, sheet: 20 } as const;

export const MIN_TOUCH = 44;
export const COLUMN_WIDTH = 480;
