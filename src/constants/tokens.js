export const colors = {
  ink: '#F2F2F2',
  inkWarm: '#FDF5E6',
  inkSoft: '#CCCCCC',
  inkQuiet: '#A5A5A5',
  inkDark: '#000000',
  peach: '#FFD5A9',
  peachHalo: 'rgba(255, 213, 169, 0.1)',
  sand: '#F4A460',
  tangerine: '#FE954A',
  alarm: '#FF6B6B',
  amber: '#FCA510',
  fern: '#48B16E',
  stage: '#000000',
  slabDeep: '#1A1A1A',
  slab: '#1E1E1E',
  slabRaised: '#2A2A2A',
  slabLit: '#3C3029',
  scrim: 'rgba(0, 0, 0, 0.7)',
  ember: '#FC6C14',
  emberRim: '#A84D0C',
  emberGlow: '#FFDBC5',
  emberLine: '#FFFFFF',
  highlight: 'rgba(255, 255, 255, 0.3)',
  copper: '#C87D48',
  groove: '#444444',
  edge: '#808080',
};

const DOWNWARD = {start: {x: 0, y: 0}, end: {x: 0, y: 1}};
const DIAGONAL = {start: {x: 0, y: 0}, end: {x: 1, y: 1}};

export const gradients = {
  dusk: {
    colors: ['#000000', '#080808', '#803F42', '#7E3A20', '#080808', '#000000'],
    locations: [0, 0.2, 0.4, 0.55, 0.75, 1],
    start: {x: 0, y: 1},
    end: {x: 1, y: 0},
  },
  flare: {colors: ['#FF6F02', '#FF7E85'], locations: [0, 0.9], ...DOWNWARD},
  gloss: {
    colors: ['rgba(255, 255, 255, 0.2)', 'rgba(255, 255, 255, 0.4)'],
    ...DIAGONAL,
  },
  hearth: {colors: ['#18181B', '#3C3029'], locations: [0.4, 1], ...DOWNWARD},
  honey: {
    colors: ['#DEB887', '#FFD5A9', '#DEB887'],
    start: {x: 0, y: 0},
    end: {x: 1, y: 0},
  },
};

export const coverGradients = [
  ['#FF6F02', '#FF7E85'],
  ['#FE954A', '#FC6C14'],
  ['#F4A460', '#DEB887'],
  ['#FF7E85', '#E14084'],
  ['#FCA510', '#FF6B35'],
  ['#54B5BB', '#FFD5A9'],
].map(pair => ({colors: pair, ...DIAGONAL}));

const createTextStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});
const createHeadingStyle = (fontSize, lineHeight) => ({
  ...createTextStyle('BricolageGrotesque-Bold', fontSize, lineHeight),
  letterSpacing: -0.8,
});

export const textStyles = {
  hero: createHeadingStyle(32, 38),
  display: createHeadingStyle(24, 32),
  barTitle: createTextStyle('Inter-Bold', 20, 24),
  action: createTextStyle('Inter-SemiBold', 18, 24),
  section: createTextStyle('Inter-Bold', 16, 24),
  body: createTextStyle('Inter-Regular', 16, 24),
  rowTitle: createTextStyle('Inter-SemiBold', 15, 20),
  label: createTextStyle('Inter-Medium', 14, 20),
  meta: createTextStyle('Inter-Regular', 13, 18),
  caption: createTextStyle('Inter-SemiBold', 12, 16),
};

export const radii = {cover: 8, card: 12, dialog: 16, sheet: 24, pill: 999};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const sizes = {touchTarget: 44, topBar: 56};

export const opacities = {pressed: 0.8, disabled: 0.4};

export const MOTION_DURATION_MS = 200;
