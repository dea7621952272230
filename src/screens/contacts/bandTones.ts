import type { PressureBand } from '@/domain/contacts/contacts';
import type { Tone } from '@/theme';

export const BAND_TONES: Record<PressureBand, Tone> = {
  low: 'neutral',
  medium: 'caution',
  high: 'danger',
};
