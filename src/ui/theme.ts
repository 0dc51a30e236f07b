const lightColors = {
  background: '#EEF0FA',
  surface: '#FFFFFF',
  raised: '#E2E5F6',
  border: '#D3D7EE',
  /** For the edge of a control, which needs more contrast than a divider. */
  outline: '#7B80AD',
  text: '#171A3F',
  muted: '#4F547F',
  accent: '#FFB938',
  onAccent: '#1B1440',
  accentText: '#7F4B00',
  accentSoft: '#FFEDC7',
  danger: '#AE1D37',
  dangerSoft: '#FDE1E6',
  good: '#0F6540',
  goodSoft: '#D8F3E5',
  inverse: '#171A3F',
  onInverse: '#F1F2FF',
  scrim: '#0E102899',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#0E1028',
  surface: '#191C3D',
  raised: '#262A55',
  border: '#30356A',
  outline: '#7D83BF',
  text: '#F1F2FF',
  muted: '#AEB3DE',
  accent: '#FFB938',
  onAccent: '#1B1440',
  accentText: '#FFC65C',
  accentSoft: '#3D3230',
  danger: '#FF9AA8',
  dangerSoft: '#4A1F3B',
  good: '#6FDFA8',
  goodSoft: '#153F40',
  inverse: '#3A4080',
  onInverse: '#F1F2FF',
  scrim: '#040510B3',
};

export const themes = { light: { colors: lightColors }, dark: { colors: darkColors } };

export type Theme = typeof themes.light;

/** Drawn on a map's own art, so the same in both themes. Each marker colour comes with an icon of its own. */
export const mapColors = {
  chest: '#FFB938',
  gather: '#6FDF8F',
  alpha: '#FF7A8A',
  npc: '#7CC4FF',
  quest: '#D3A6FF',
  spawn: '#FFA877',
  travel: '#62E6DE',
  pin: '#FFFFFF',
  ink: darkColors.background,
  paper: darkColors.text,
  route: darkColors.accent,
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 12, lg: 20, pill: 999 } as const;

/** The card shape: two opposite corners round, two tight. */
export const leaf = {
  borderTopLeftRadius: radius.lg,
  borderTopRightRadius: radius.sm,
  borderBottomRightRadius: radius.lg,
  borderBottomLeftRadius: radius.sm,
} as const;

export const FLOATING_SHADOW = '0 4px 20px #04051055';

export const TOUCH_TARGET = 44;

/** The most that content may span: `text` for reading, `wide` for grids. */
export const contentWidth = { text: 720, wide: 1180 } as const;

/** From this window width on, the tab bar is a side rail and screens may use two columns. */
export const WIDE_WINDOW = 900;

export const DISPLAY_FONT = 'Outfit';

/** A pack's `#rrggbb` as a translucent wash, which suits both themes and keeps text above it readable. */
export function tint(color: string, opacity = 0.2): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

/** Whichever of dark and light ink stands out more on a solid `#rrggbb`. */
export function inkOn(color: string): string {
  const channel = (at: number): number => (Number.parseInt(color.slice(at, at + 2), 16) / 255) ** 2.2;
  const luminance = 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
  return luminance > 0.19 ? darkColors.background : lightColors.surface;
}
