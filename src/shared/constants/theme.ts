import type { TextStyle } from 'react-native';

export const colors = {
  screen: '#1a1a2e',
  card: '#16213e',
  raised: '#0f3460',
  border: '#2a2a4a',
  outline: '#8080a8',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  transparent: 'transparent',
  accentFill: '#4f46e5',
  accentText: '#a5b4fc',
  text: '#ffffff',
  secondaryText: '#aaaacc',
  mutedText: '#a0a0c0',
  disabledFill: '#232746',
  disabledText: '#8080a8',
  /** Text on the success, warning and plate fills. */
  darkText: '#14142b',
  success: '#22c55e',
  warning: '#f59e0b',
  errorText: '#ff8a8a',
  errorFill: '#b91c1c',
  ledLit: '#ffb000',
  ledUnlit: '#1d1d27',
  ledPanel: '#08080c',
  plateFill: '#facc15',
  plateCountryFill: '#1d4ed8',
} as const;

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

export const toneColors: Record<Tone, string> = {
  neutral: colors.accentText,
  success: colors.success,
  warning: colors.warning,
  error: colors.errorText,
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { field: 6, card: 12, sheet: 20 } as const;

/** Minimum touch target sizes in dp. The user may wear gloves. */
export const touchTargets = { regular: 48, vehicleControl: 52 } as const;

/** Both exclude the safe area inset. */
export const HEADER_HEIGHT = 60;
export const TAB_BAR_HEIGHT = 52;

export const PRESSED_OPACITY = 0.7;

/** Above this system font scale, labels no longer fit four controls to a row. */
export const MAX_FONT_SCALE = 1.3;

export const textStyles = {
  display: { fontSize: 32, fontWeight: '700' },
  title: { fontSize: 24, fontWeight: '700' },
  heading: { fontSize: 18, fontWeight: '600' },
  body: { fontSize: 16 },
  bodyStrong: { fontSize: 16, fontWeight: '600' },
  small: { fontSize: 14, color: colors.secondaryText },
  smallStrong: { fontSize: 14, fontWeight: '600' },
  tiny: { fontSize: 12, fontWeight: '500' },
  label: {
    fontSize: 12,
    fontWeight: '500',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: colors.secondaryText,
  },
} as const satisfies Record<string, TextStyle>;
