import type { SoundId } from '@/domain/sound';

export const soundStyles = {
  white: { icon: 'grain', tint: '#dfe6f5' },
  pink: { icon: 'blur-on', tint: '#f2a7c8' },
  brown: { icon: 'graphic-eq', tint: '#d9ad7c' },
  rain: { icon: 'water-drop', tint: '#7db4f5' },
  campfire: { icon: 'local-fire-department', tint: '#ff9a5c' },
  waves: { icon: 'waves', tint: '#4fd1c5' },
  wind: { icon: 'air', tint: '#b9a8f5' },
} as const satisfies Record<SoundId, { icon: string; tint: string }>;

/** The opacity of a sound's tint on each surface. */
export const tintOpacities = { tileStart: 0.24, tileEnd: 0.08, tileBorder: 0.67, badge: 0.15 } as const;
