export const colors = {
  brand: '#0369a1',
  brandDark: '#075985',
  brandTint: '#e0f2fe',
  brandLight: '#7dd3fc',

  page: '#f9fafb',
  card: '#ffffff',
  inset: '#f8fafc',
  selectedRow: '#f0f9ff',
  track: '#e5e7eb',
  border: '#e5e7eb',
  buttonBorder: '#d1d5db',
  inputBorder: '#8b95a5',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',

  text: '#1f2937',
  textSecondary: '#6b7280',
  textOnTrack: '#4b5563',
  onBrand: '#ffffff',
  onBrandSecondary: '#e0f2fe',
  onBrandButton: 'rgba(255, 255, 255, 0.16)',
  onBrandTile: '#055f92',

  success: '#047857',
  danger: '#b91c1c',
  occupancy: '#10b981',
  overCapacity: '#dc2626',
} as const;

export type ColorName = keyof typeof colors;

/** Fill, text and border of badges, tiles and banners. */
export const tones = {
  neutral: { fill: '#f3f4f6', text: '#4b5563', border: '#e5e7eb' },
  info: { fill: '#e0f2fe', text: '#075985', border: '#bae6fd' },
  success: { fill: '#dcfce7', text: '#14532d', border: '#bbf7d0' },
  warning: { fill: '#fef3c7', text: '#92400e', border: '#fde68a' },
  accent: { fill: '#ede9fe', text: '#6d28d9', border: '#ddd6fe' },
  danger: { fill: '#fee2e2', text: '#991b1b', border: '#fecaca' },
} as const;

export type Tone = keyof typeof tones;
