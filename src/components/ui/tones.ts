import type { ColorToken } from '@/constants/theme';

/** A soft background with the text colour that has enough contrast on it. */
export const TONES = {
  primary: { className: 'bg-primary-soft', color: 'primary' },
  accent: { className: 'bg-accent-soft', color: 'accent-text' },
  positive: { className: 'bg-positive-soft', color: 'positive' },
  negative: { className: 'bg-negative-soft', color: 'negative' },
  neutral: { className: 'bg-inset', color: 'muted' },
  summary: { className: 'bg-summary-inset', color: 'on-summary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
