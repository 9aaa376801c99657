import type { ColorName } from '../../theme';

/** The colour pairs of badges and banners. */
export const tones = {
  neutral: { color: 'text-muted', backgroundClass: 'bg-input-background' },
  success: { color: 'success', backgroundClass: 'bg-success-background' },
  warning: { color: 'warning', backgroundClass: 'bg-warning-background' },
  danger: { color: 'danger', backgroundClass: 'bg-danger-background' },
  info: { color: 'info', backgroundClass: 'bg-info-background' },
} satisfies Record<string, { color: ColorName; backgroundClass: string }>;

export type Tone = keyof typeof tones;
