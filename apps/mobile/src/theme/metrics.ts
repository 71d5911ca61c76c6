export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tag: 8, control: 12, banner: 14, card: 18, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const BUTTON_HEIGHT = 54;
/** Forms and lists keep this readable width on tablets. */
const MAX_CONTENT_WIDTH = 640;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
export const FLOATING_SHADOW = '0 6px 28px rgba(20, 16, 10, 0.22)';

/** Centers a column and limits it to the readable width. */
export const READABLE_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/**
 * Fills the rest of its line in a wrapping row. It has no `flexShrink`: Yoga ignores the size of a
 * row's only child that both grows and shrinks, so the row would never wrap on a phone.
 */
export const WRAPPING_FILL = { flexGrow: 1, maxWidth: '100%' } as const;
