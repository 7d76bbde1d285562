import type { ColorName } from '../tokens';

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

export const TONES: Record<Tone, { background: ColorName; icon: ColorName; text: ColorName }> = {
  neutral: { background: 'surfaceVariant', icon: 'textPrimary', text: 'textSecondary' },
  success: { background: 'selection', icon: 'success', text: 'textPrimary' },
  warning: { background: 'warningContainer', icon: 'warning', text: 'textPrimary' },
  error: { background: 'errorContainer', icon: 'error', text: 'textPrimary' },
};
