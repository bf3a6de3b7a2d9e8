interface Look {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  /** The phone's text size setting. */
  textScale?: number;
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const TABLET = { width: 1180, height: 820 };

export const LOOKS: Record<string, Look> = {
  'phone-light': { viewport: PHONE, colorScheme: 'light' },
  'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
  'small-light': { viewport: SMALL_PHONE, colorScheme: 'light' },
  'large-text': { viewport: SMALL_PHONE, colorScheme: 'light', textScale: 1.5 },
  'sideways-dark': { viewport: { width: PHONE.height, height: PHONE.width }, colorScheme: 'dark' },
  'tablet-light': { viewport: TABLET, colorScheme: 'light' },
  'tablet-dark': { viewport: TABLET, colorScheme: 'dark' },
};
