import type { ColorName } from '@/themes/colors';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'surfaceMuted', foreground: 'onSurfaceMuted' },
  success: { background: 'successMuted', foreground: 'success' },
  warning: { background: 'warningMuted', foreground: 'warning' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
};
