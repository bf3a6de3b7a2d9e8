export const lightColors = {
  page: '#F4F6FA',
  card: '#FFFFFF',
  field: '#EBEFF6',
  hairline: '#D9E0EC',
  text: '#141C2E',
  soft: '#525C70',
  accent: '#2456DB',
  onAccent: '#FFFFFF',
  header: '#141C2E',
  onHeader: '#FFFFFF',
  softOnHeader: '#A9BDF5',
  gain: '#08724A',
  warning: '#8A5300',
  loss: '#BC2A24',
  best: '#7B2FC4',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#0C111C',
  card: '#161E2E',
  field: '#212B40',
  hairline: '#2B3750',
  text: '#EEF2FA',
  soft: '#A6B1C7',
  accent: '#7FA2FF',
  onAccent: '#0C111C',
  header: '#1B2742',
  onHeader: '#FFFFFF',
  softOnHeader: '#A9BDF5',
  gain: '#4AD6A0',
  warning: '#F2B552',
  loss: '#FF8A80',
  best: '#CDA0FF',
};

/** One for each compared lap. For lines only: they are too pale for text. */
export const lightTraces = ['#2456DB', '#C25400', '#00808C', '#B5338A'];
export const darkTraces = ['#7FA2FF', '#FFA24D', '#4FD5E0', '#F78AD3'];

export const fonts = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' };

export const typeScale = {
  display: { fontSize: 34, lineHeight: 41, fontFamily: fonts.medium },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fonts.medium },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fonts.medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 19, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
};

/** How far the phone's text size setting may enlarge text. */
export const mostTextScale = {
  reading: 2,
  /** Screen titles, and figures that must stay on one line. */
  headline: 1.3,
  /** Bars that never scroll away, and labels that share one row of a small phone. */
  tight: 1.15,
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radius = { control: 8, card: 12, sheet: 16, header: 24, round: 999 };

export const size = {
  hairline: 1,
  target: 48,
  control: 52,
  row: 56,
  /** Text and forms stay this narrow on a tablet. */
  readableWidth: 680,
  tabletWidth: 768,
};
