export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADII = { small: 12, control: 16, card: 20, sheet: 28, pill: 999 };

export const SCREEN_PADDING = SPACING.xl;
export const BORDER_WIDTH = 2;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 520;
export const PRESS_DEPTH = 4;
export const PRESS_SPRING = { damping: 15, stiffness: 300, mass: 0.5 };

/** Centres a screen's content on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

/** The palette keys that each tone uses for text or icons and for the tint behind them. */
export const TONES = {
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  info: { foreground: 'info', background: 'infoTint' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  energy: { foreground: 'energyText', background: 'energyTint' },
  neutral: { foreground: 'text', background: 'progressTrack' },
};
