export const colors = {
  background: '#2e2e2e',
  surface: '#1c1c1c',
  raised: '#484848',
  selected: '#3d3d3d',
  cream: '#fff3e5',
  muted: '#c4bbb0',
  faint: '#a39d95',
  onCream: '#1c1c1c',
  onCreamMuted: '#5f5a54',
  hairline: 'rgba(255, 243, 229, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  paper: '#ffffff',
  // Red text has enough contrast on `surface` only; `redText` also reads on `background`.
  red: '#ff5252',
  redText: '#ff8f8f',
  amber: '#ffb340',
  amberSolid: '#ff9800',
  green: '#6fd276',
  blue: '#6cb4f7',
  water: '#2f7bd9',
  violet: '#c9a7ff',
};

/** Text colour and tinted ground for each meaning. */
export const tones = {
  plain: { color: colors.cream, ground: '#383634' },
  muted: { color: colors.muted, ground: '#383634' },
  faint: { color: colors.faint, ground: colors.background },
  dark: { color: colors.onCream, ground: colors.cream },
  danger: { color: colors.redText, ground: '#452626' },
  warning: { color: colors.amber, ground: '#42331c' },
  ready: { color: colors.green, ground: '#263a28' },
  water: { color: colors.blue, ground: '#213446' },
  drill: { color: colors.violet, ground: '#372b4d' },
};

export const space = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 };

export const radius = { tile: 10, card: 15, sheet: 24, pill: 999 };

/** Sizes for gloved hands: `main` for main controls, and nothing under `least`. */
export const target = { main: 56, least: 48 };

/**
 * `panel` is a side panel or a list beside its detail, and `broad` the side panel of a chart, plan or
 * table. `page` is the widest column of text.
 */
export const widths = { panel: 400, broad: 600, page: 720 };

export const fonts = {
  regular: 'Nunito_400Regular',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
};

export const type = {
  display: { fontFamily: fonts.heavy, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
};

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.5;

/** The largest scale for titles, chips and tabs, which cannot take more lines. */
export const TIGHT_FONT_SCALE = 1.15;

export const inLine = { flexDirection: 'row', alignItems: 'center' };
export const centered = { alignItems: 'center', justifyContent: 'center' };

/** Lifts a control off the map: by day with its shadow, at night with its rim. */
export const floating = {
  boxShadow: '0 2px 8px rgba(0, 0, 0, 0.35)',
  borderWidth: 1,
  borderColor: 'rgba(255, 243, 229, 0.28)',
};

export const pill = {
  ...floating,
  ...inLine,
  borderRadius: radius.pill,
  backgroundColor: colors.surface,
};
