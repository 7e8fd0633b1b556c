export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { bar: 4, control: 10, card: 12, dialog: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  gutter: 16,
  touchTarget: 48,
  tile: 40,
  pill: 36,
  listRow: 64,
  listTextMinWidth: 112,
  narrowListTextMinWidth: 144,
  stripe: 3,
  dot: 6,
  bar: 6,
  chart: 168,
  chartAxis: 44,
  stepMarker: 28,
  sheetHandle: 40,
  raisedButton: 56,
  illustration: 96,
  logo: 80,
  compactIllustration: 56,
  multilineInput: 96,
  dialogMaxWidth: 400,
  sheetMaxWidth: 560,
  compactLayoutMaxHeight: 660,
  narrowLayoutMaxWidth: 340,
  wideLayoutMinWidth: 900,
  listPaneWidth: 380,
  detailMaxWidth: 800,
  pageMaxWidth: 1440,
  iconSmall: 18,
  icon: 22,
  iconLarge: 26,
  iconIllustration: 48,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;
