// Design tokens, shared by the app and the dashboard.

export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  primary: '#2563EB',
  callFill: '#047857',
  callFillDark: '#065F46',
  dangerFill: '#B91C1C',
  onFill: '#FFFFFF',
  headerBackground: '#0B1E3D',
  headerGradientEnd: '#12336B',
  headerDisc: 'rgba(59, 130, 246, 0.14)',
  headerControl: 'rgba(255, 255, 255, 0.1)',
  headerControlBorder: 'rgba(255, 255, 255, 0.14)',
  headerPill: 'rgba(96, 165, 250, 0.22)',
  headerAccent: '#60A5FA',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#CBD5E1',
  backdrop: 'rgba(11, 30, 61, 0.55)',
  shadow: 'rgba(11, 30, 61, 0.16)',
};

const lightColors = {
  ...sharedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  inputBackground: '#F8FAFC',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  textPrimary: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#64748B',
  primaryText: '#2563EB',
  success: '#047857',
  warning: '#92400E',
  danger: '#B91C1C',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...sharedColors,
  background: '#121212',
  surface: '#181818',
  inputBackground: '#282828',
  border: 'rgba(255, 255, 255, 0.15)',
  borderStrong: 'rgba(255, 255, 255, 0.3)',
  textPrimary: '#FFFFFF',
  textSecondary: '#D1D1D1',
  textMuted: '#A0A0A0',
  primaryText: '#60A5FA',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
};

export interface HueColors {
  /** Text and icons, readable on `tint` and on surfaces. */
  text: string;
  tint: string;
  border: string;
  /** Chart segments. */
  fill: string;
}

export type Hue = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'cyan' | 'pink' | 'slate';

function buildLightHue(text: string, tint: string, fill: string): HueColors {
  return { text, tint, fill, border: `${text}2E` };
}

function buildDarkHue(color: string): HueColors {
  return { text: color, tint: `${color}24`, fill: color, border: `${color}47` };
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  hues: Record<Hue, HueColors>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: lightColors,
    hues: {
      blue: buildLightHue('#1D4ED8', '#EFF6FF', '#2563EB'),
      green: buildLightHue('#047857', '#ECFDF5', '#059669'),
      amber: buildLightHue('#92400E', '#FFFBEB', '#D97706'),
      red: buildLightHue('#B91C1C', '#FEF2F2', '#DC2626'),
      violet: buildLightHue('#6D28D9', '#F5F3FF', '#7C3AED'),
      cyan: buildLightHue('#0E7490', '#ECFEFF', '#0891B2'),
      pink: buildLightHue('#BE185D', '#FDF2F8', '#DB2777'),
      slate: buildLightHue('#475569', '#F1F5F9', '#64748B'),
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: darkColors,
    hues: {
      blue: buildDarkHue('#60A5FA'),
      green: buildDarkHue('#34D399'),
      amber: buildDarkHue('#FBBF24'),
      red: buildDarkHue('#F87171'),
      violet: buildDarkHue('#A78BFA'),
      cyan: buildDarkHue('#22D3EE'),
      pink: buildDarkHue('#F472B6'),
      slate: buildDarkHue('#B4BECC'),
    },
  },
};

export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: 'heavy' },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: 'heavy' },
  heading: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, weight: 'heavy' },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 'medium' },
  secondary: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'medium' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const RADII = { pill: 8, field: 12, button: 14, card: 16, tabBar: 20, sheet: 24 };
export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 66;
export const QUICK_SPRING = { damping: 60, stiffness: 900, mass: 1, overshootClamping: true };

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];
