export type Tone = 'brand' | 'good' | 'caution' | 'danger' | 'neutral';

export interface Colors {
  page: string;
  card: string;
  band: string;
  onBand: string;
  text: string;
  /** Text on a solid button or a chosen pill. */
  onSolid: string;
  border: string;
  divider: string;
  scrim: string;
  shadow: string;
  /** Dark enough, or light enough, to be read on the page, a card and its own tint. */
  ink: Record<Tone, string>;
  tint: Record<Tone, string>;
}

export const LIGHT: Colors = {
  page: '#F7FAFC',
  card: '#FFFFFF',
  band: '#2B6CB0',
  onBand: '#FFFFFF',
  text: '#1A202C',
  onSolid: '#FFFFFF',
  border: '#8692A6',
  divider: '#E8ECF1',
  scrim: 'rgba(10, 18, 30, 0.55)',
  shadow: '0 1px 3px rgba(26, 32, 44, 0.16)',
  ink: {
    brand: '#2B6CB0',
    good: '#276749',
    caution: '#8A5A00',
    danger: '#B42B2B',
    neutral: '#5F6B7C',
  },
  tint: {
    brand: '#EAF2FB',
    good: '#F1F8F4',
    caution: '#FFF6E0',
    danger: '#F7E6E3',
    neutral: '#F0F2F5',
  },
};

export const DARK: Colors = {
  page: '#0F1620',
  card: '#1A2432',
  band: '#1B4470',
  onBand: '#FFFFFF',
  text: '#EDF2F7',
  onSolid: '#0F1620',
  border: '#75849A',
  divider: '#2A3748',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 1px 3px rgba(0, 0, 0, 0.5)',
  ink: {
    brand: '#8FBFF0',
    good: '#86DBA9',
    caution: '#F6C964',
    danger: '#F7A39C',
    neutral: '#A6B2C3',
  },
  tint: {
    brand: '#1C3149',
    good: '#17322A',
    caution: '#362C14',
    danger: '#3D2024',
    neutral: '#263243',
  },
};

/** For charts and artwork in both themes. Too bright to carry text. */
export const FILL: Record<Tone, string> = {
  brand: '#4E91D2',
  good: '#48BB78',
  caution: '#FEB116',
  danger: '#E06666',
  neutral: '#8692A6',
};
