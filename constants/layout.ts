export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { field: 8, button: 12, card: 16, dialog: 20, full: 999 } as const;

export const SHADOWS = {
  card: '0px 2px 6px rgba(0, 0, 0, 0.07)',
  dialog: '0px 10px 20px rgba(0, 0, 0, 0.25)',
} as const;

export const MIN_TOUCH_SIZE = 44;
