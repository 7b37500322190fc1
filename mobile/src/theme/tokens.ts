// Each colour is also a Tailwind colour: `bg-card`, `text-quiet`, `border-line`.
const constant = {
  white: '#ffffff',
  night: '#0f172a',
  accent: '#f97316',
  'accent-glow': '#fba53c',
  vacant: '#15803d',
  awaiting: '#fbbf24',
  busy: '#b91c1c',
};

const light = {
  ...constant,
  page: '#f1f5f9',
  card: '#ffffff',
  /** A surface on top of a card. */
  raised: '#f1f5f9',
  line: '#e2e8f0',
  /** The edge of a control, which needs more contrast than a card's. */
  edge: '#8492a6',
  ink: '#0f172a',
  quiet: '#475569',
  'accent-ink': '#c2410c',
  'accent-soft': '#fff7ed',
  good: '#166534',
  'good-soft': '#dcfce7',
  warn: '#92400e',
  'warn-soft': '#fef3c7',
  bad: '#b91c1c',
  'bad-soft': '#fee2e2',
};

export type Palette = typeof light;
export type ColourName = keyof Palette;

const dark: Palette = {
  ...constant,
  page: '#0f172a',
  card: '#1e293b',
  raised: '#273449',
  line: '#334155',
  edge: '#6b7b93',
  ink: '#f8fafc',
  quiet: '#94a3b8',
  'accent-ink': '#fb923c',
  'accent-soft': '#3b2a22',
  good: '#86efac',
  'good-soft': '#14402c',
  warn: '#fcd34d',
  'warn-soft': '#453314',
  bad: '#fca5a5',
  'bad-soft': '#4c1d24',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const radii = { card: 20, input: 14, sheet: 24 };
export const durations = { press: 150, sheet: 260 };

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  accent: '0 4px 12px rgba(249, 115, 22, 0.25)',
};
