/** Design tokens. tailwind.config.js builds its theme from them; props that take a colour read them directly. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  text: '#111418',
  'text-muted': '#5B6470',
  'input-background': '#F4F4F4',
  border: '#EEF0F2',
  'border-strong': '#D3D8DE',
  scrim: 'rgba(17, 20, 24, 0.55)',
  'button-background': '#353535',
  accent: '#007A5C',
  /** For fills only: too light for text. */
  'accent-light': '#2AAD7A',
  highlight: '#FFCF3F',
  'chart-bar': '#9FE0CD',
  temperature: '#D97706',
  rain: '#1A73E8',
  'art-background': '#F1F7EA',
  'tile-icon-background': '#463081',
  'tile-icon-border': '#382A73',
  'tab-bar-background': '#21202B',
  'tab-bar-text': '#C9CBD4',
  success: '#00664D',
  'success-background': '#E3F6F1',
  warning: '#7A4B00',
  'warning-background': '#FFF3D6',
  danger: '#B42318',
  'danger-background': '#FDE8E8',
  'danger-border': '#F3B8B3',
  info: '#463081',
  'info-background': '#EEEAFB',
} as const;

export type ColorName = keyof typeof colors;

export const fontFamilies = {
  mukta: 'Mukta_400Regular',
  'mukta-semibold': 'Mukta_600SemiBold',
  'mukta-bold': 'Mukta_700Bold',
} as const;

/** Line heights leave room for Devanagari vowel signs above and below the line. */
export const fontSizes: Record<string, [size: string, lineHeight: string]> = {
  caption: ['13px', '20px'],
  secondary: ['14px', '21px'],
  body: ['17px', '26px'],
  title: ['19px', '29px'],
  figure: ['24px', '36px'],
  display: ['31px', '46px'],
};

export const sizes = { touch: '48px', field: '50px', button: '54px' } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(17, 20, 24, 0.05)' },
  footer: { boxShadow: '0 -4px 14px rgba(17, 20, 24, 0.07)' },
  floating: { boxShadow: '0 6px 14px rgba(17, 20, 24, 0.25)' },
} as const;
