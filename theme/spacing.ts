export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { sm: 20, md: 24, lg: 28, xl: 32 } as const;

export const sizes = {
  touchTarget: 48,
  maxContentWidth: 680,
  maxDialogWidth: 400,
} as const;

export const PRESSED_OPACITY = 0.6;
