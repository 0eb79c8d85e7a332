export const colors = {
  base: '#0b0f19',
  backdrop: ['#141a40', '#0d1a2e', '#0a2229'],
  sheet: '#131826',
  sheetGlow: '#27306b',
  scrim: '#000000aa',
  player: '#1b2740',
  notice: '#232a44',
  panel: '#ffffff12',
  panelBorder: '#ffffff21',
  divider: '#ffffff14',
  secondaryFill: '#ffffff1a',
  track: '#ffffff33',
  control: '#ffffff80',
  accent: '#4169e6',
  accentText: '#b4c5ff',
  warning: '#ffb59b',
  destructive: '#c23b48',
  destructiveText: '#ff9b9b',
  text: '#ffffff',
  textSecondary: '#ffffffb8',
  textTertiary: '#ffffff94',
  textDisabled: '#ffffff77',
  thumbDisabled: '#6d7588',
  ringFill: '#11153acc',
} as const;

export const sceneColors = {
  sky: ['#0d1030', '#272a6b', '#6a4f8f'],
  sea: ['#33397e', '#101a3a'],
  hills: '#23265c',
  shore: '#080d1d',
  moon: '#fdeedd',
  moonCrater: '#ead5c4',
  moonGlow: '#ffe9d2',
  fireGlow: '#ff8a3c',
  fireCore: '#ffe3a3',
  firewood: '#4a2a1e',
  ember: '#ffc48a',
  raindrop: '#a9cdfb',
} as const;

/** Returns the 6-digit hex `color` with an alpha channel for `opacity`, from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const shadows = {
  accentGlow: `0 0 24px ${applyOpacity(colors.accent, 0.4)}`,
  raised: '0 8px 24px #00000088',
} as const;
