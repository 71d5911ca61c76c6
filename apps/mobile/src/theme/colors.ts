const LIGHT_COLORS = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfacePressed: '#F1ECE3',
  /** The selected segment, which is lighter than its track in both themes. */
  surfaceRaised: '#FFFFFF',
  text: '#1F1B16',
  textMuted: '#6B6359',
  border: '#E8E1D6',
  /** Outline of a checkbox, radio button or switch: 3:1 against the surface. */
  controlBorder: '#8E857A',
  accent: '#35418F',
  onAccent: '#FFFFFF',
  accentSurface: '#E9EBF8',
  success: '#1B7340',
  successSurface: '#E3F3E9',
  error: '#B9261F',
  errorSurface: '#FDEAE7',
  warning: '#855400',
  warningSurface: '#FCF0D6',
  inverseSurface: '#2B2722',
  onInverseSurface: '#F3EFE8',
  inverseAccent: '#AEB7FF',
  scrim: 'rgba(31, 27, 22, 0.45)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

const DARK_COLORS: Colors = {
  background: '#151419',
  surface: '#211F27',
  surfacePressed: '#2D2A35',
  surfaceRaised: '#5A5568',
  text: '#F3EFE8',
  textMuted: '#ABA49A',
  border: '#34313C',
  controlBorder: '#7B7686',
  accent: '#AEB7FF',
  onAccent: '#151A45',
  accentSurface: '#2A2E52',
  success: '#6FD598',
  successSurface: '#17301F',
  error: '#FF9188',
  errorSurface: '#3D1A18',
  warning: '#F2C56B',
  warningSurface: '#382C12',
  inverseSurface: '#F3EFE8',
  onInverseSurface: '#1F1B16',
  inverseAccent: '#35418F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** Foreground and background roles of tags and banners. */
export const TONE_COLORS = {
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
  neutral: { foreground: 'textMuted', background: 'surfacePressed' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONE_COLORS;
