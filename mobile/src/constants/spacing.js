export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};

export const sizes = {
  // 48 rather than 44 everywhere, because crews wear gloves.
  touchTarget: 48,
  input: 54,
  sidebar: 240,
  drawer: 304,
  dialog: 520,
  form: 720,
  content: 1200,
  wideBreakpoint: 900,
  maxPhoneWidth: 500,
};
