/** Hero surfaces are dark in both colour schemes, so the colours drawn on them do not change. */
const FIXED_COLORS = {
  hero: '#14162B',
  heroTop: '#241A40',
  heroGlow: '#43306B',
  heroCore: '#7D5BA6',
  onHero: '#FFFFFF',
  onHeroMuted: '#CFC6E6',
  heroAccent: '#7FDDD8',
  heroPremium: '#F2C14E',
  onPremium: '#1B1530',
  badge: '#C93A5E',
  online: '#2FA36B',
  scrim: '#0B0818',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FAF8FC',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EAF8',
  surfaceNeutral: '#F1EFF4',
  surfaceRaised: '#FFFFFF',
  surfaceWarm: '#FEFAEC',
  inverseSurface: '#1B1530',
  border: '#E4DEEE',
  borderStrong: '#948BA8',
  text: '#1B1530',
  textMuted: '#655E78',
  primary: '#7D5BA6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EFE6FA',
  onPrimaryContainer: '#65438F',
  secondary: '#2F7A7B',
  secondaryContainer: '#E4F3F2',
  onSecondaryContainer: '#1F5F60',
  premium: '#E3B23C',
  premiumContainer: '#FBF0D2',
  onPremiumContainer: '#7A5200',
  warning: '#B04A12',
  danger: '#C93A5E',
  onDanger: '#FFFFFF',
  dangerContainer: '#FCE8ED',
  onDangerContainer: '#9E2143',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

export type Colors = Record<ColorToken, string>;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#14112A',
  surface: '#221C38',
  surfaceMuted: '#2D2548',
  surfaceNeutral: '#2E2945',
  surfaceRaised: '#463B6B',
  surfaceWarm: '#2E2440',
  inverseSurface: '#463B6B',
  border: '#3A3158',
  borderStrong: '#7B6FA0',
  text: '#F5F1FB',
  textMuted: '#B3A8CF',
  primary: '#C4A7EC',
  onPrimary: '#1B1530',
  primaryContainer: '#382B57',
  onPrimaryContainer: '#D9C6F5',
  secondary: '#7FDDD8',
  secondaryContainer: '#173B40',
  onSecondaryContainer: '#7FDDD8',
  premium: '#F2C14E',
  premiumContainer: '#3D3115',
  onPremiumContainer: '#F2C14E',
  warning: '#F5B375',
  danger: '#FF8FA8',
  onDanger: '#1B1530',
  dangerContainer: '#45203A',
  onDangerContainer: '#FFB3C4',
};

/** Values for the `boxShadow` style, which iOS, Android and browsers draw alike. */
export const SHADOWS = {
  card: '0 4px 14px rgba(91, 59, 140, 0.10)',
  button: '0 6px 14px rgba(91, 59, 140, 0.26)',
  floating: '0 8px 24px rgba(45, 26, 82, 0.24)',
  gold: '0 2px 18px rgba(227, 178, 60, 0.28)',
  glow: '0 0 18px rgba(242, 193, 78, 0.6)',
};
