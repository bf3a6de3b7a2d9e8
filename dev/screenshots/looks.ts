import type { BrowserContextOptions } from 'playwright-core';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

export const LOOKS: Record<string, BrowserContextOptions> = {
  'phone-light': { viewport: PHONE, colorScheme: 'light' },
  'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
  'small-light': { viewport: { width: 360, height: 640 }, colorScheme: 'light' },
  'sideways-dark': { viewport: { width: PHONE.height, height: PHONE.width }, colorScheme: 'dark' },
  'tablet-light': { viewport: TABLET, colorScheme: 'light' },
  'tablet-dark': { viewport: TABLET, colorScheme: 'dark' },
};
