export const spacingScale = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radiusScale = {
  field: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 640;
