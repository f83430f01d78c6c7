export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 8, control: 14, card: 20, sheet: 24, pill: 999 } as const;

export const SIZE = {
  touchTarget: 48,
  button: 52,
  largeButton: 96,
  fab: 56,
  maxContentWidth: 680,
} as const;
