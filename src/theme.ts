const LIGHT_COLORS = {
  primary: '#D21A3C',
  primaryGradientEnd: '#B01230',
  onPrimary: '#FFFFFF',
  secondary: '#3F1569',
  secondaryRaised: '#56317B',
  onSecondary: '#FFFFFF',
  accent: '#FFC233',
  onAccent: '#1B1720',
  linkText: '#D21A3C',
  selectedChip: '#3F1569',
  background: '#FFFFFF',
  card: '#FFFFFF',
  selectedCard: '#F6F1FD',
  field: '#F7F5F9',
  tile: '#F7F5F9',
  border: '#ECE9F0',
  inactive: '#CFC9D8',
  text: '#1B1720',
  mutedText: '#635E6C',
  success: '#17753A',
  successBackground: '#E5F4EA',
  warning: '#8A5200',
  warningBackground: '#FFF4D9',
  badge: '#3F1569',
  badgeBackground: '#EFE6FA',
  toast: '#1B1720',
  onToast: '#FFFFFF',
  backdrop: '#00000088',
  shadow: '#1B172014',
  wheelRim: '#2A0C48',
  wheelHub: '#FFFFFF',
  redTint: '#D21A3C',
  tealTint: '#0B7A75',
  purpleTint: '#7A3FC4',
  orangeTint: '#C2540A',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ColorPalette = Record<ColorToken, string>;

const DARK_COLORS: ColorPalette = {
  ...LIGHT_COLORS,
  linkText: '#FF7088',
  selectedChip: '#7A3FC4',
  background: '#141118',
  card: '#211C28',
  selectedCard: '#322348',
  field: '#211C28',
  tile: '#2C2635',
  border: '#352E3F',
  inactive: '#564D63',
  text: '#F5F2F8',
  mutedText: '#ABA4B6',
  success: '#5FD68A',
  successBackground: '#15301F',
  warning: '#FFCB5C',
  warningBackground: '#3A2E10',
  badge: '#DCC6FA',
  badgeBackground: '#3A2559',
  toast: '#3D3548',
  redTint: '#FF8599',
  tealTint: '#5ED3CB',
  purpleTint: '#C9A6F7',
  orangeTint: '#FFAB70',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The text and background colors of a badge or a notice. */
export const TONE_COLORS = {
  brand: { color: 'badge', backgroundColor: 'badgeBackground' },
  success: { color: 'success', backgroundColor: 'successBackground' },
  warning: { color: 'warning', backgroundColor: 'warningBackground' },
} as const;

export type Tone = keyof typeof TONE_COLORS;

export interface SegmentColors {
  fill: string;
  label: string;
}

export const SEGMENT_COLORS = [
  { fill: '#D21A3C', label: '#FFFFFF' },
  { fill: '#FFC233', label: '#1B1720' },
  { fill: '#0B7A75', label: '#FFFFFF' },
  { fill: '#FFF3E0', label: '#1B1720' },
  { fill: '#7A3FC4', label: '#FFFFFF' },
  { fill: '#FF8A3D', label: '#1B1720' },
] as const satisfies SegmentColors[];

export const EMPTY_SEGMENT_FILLS = { even: '#5A2A8F', odd: '#4E2080' };

/** The user's position on a map, as the system's maps draw it. */
export const USER_DOT_STYLE = {
  width: 20,
  height: 20,
  borderWidth: 3,
  borderRadius: 10,
  borderColor: '#FFFFFF',
  backgroundColor: '#2B7BF3',
};

// One family per weight: with `fontWeight`, Android falls back to the system font.
export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 48 },
  logo: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 34 },
  title: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 34 },
  screenTitle: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 26 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 24 },
  lead: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
  captionMedium: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 18 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text in a bar that does not scroll stops growing here, which leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { control: 8, card: 12, sheet: 20, pill: 999 };
export const ICON_SIZES = { small: 14, medium: 18, large: 24 };
export const MIN_TOUCH_TARGET = 44;
