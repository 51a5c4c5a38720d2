import type { TextStyle } from 'react-native';

export const colors = {
  ground: '#07070F',
  card: 'rgba(17,17,36,0.72)',
  /** Opaque, for what lies over other content: sheets and toasts. */
  raised: '#111122',
  bar: '#07090E',
  scrim: 'rgba(0,0,0,0.66)',
  border: 'rgba(0,255,136,0.18)',
  divider: 'rgba(255,255,255,0.09)',
  /** The edge of an input, at 3:1 against the ground. */
  outline: 'rgba(255,255,255,0.4)',
  text: '#FFFFFF',
  muted: '#ABABB3',
  onAccent: '#07070F',
  green: '#00FF88',
  amber: '#FFB84A',
  blue: '#5CC8FF',
  red: '#FF7070',
} as const;

export type Tone = 'green' | 'amber' | 'blue' | 'red' | 'neutral';

export const tones: Record<Tone, { color: string; tint: string; edge: string }> = {
  green: { color: colors.green, tint: 'rgba(0,255,136,0.12)', edge: 'rgba(0,255,136,0.55)' },
  amber: { color: colors.amber, tint: 'rgba(255,184,74,0.13)', edge: 'rgba(255,184,74,0.6)' },
  blue: { color: colors.blue, tint: 'rgba(92,200,255,0.13)', edge: 'rgba(92,200,255,0.6)' },
  red: { color: colors.red, tint: 'rgba(255,68,68,0.14)', edge: 'rgba(255,112,112,0.65)' },
  neutral: { color: colors.muted, tint: 'rgba(255,255,255,0.06)', edge: 'rgba(255,255,255,0.24)' },
};

export const glows =
  'radial-gradient(circle at 100% 0%, rgba(0,200,220,0.15) 0%, rgba(0,200,220,0) 42%), ' +
  'radial-gradient(circle at 0% 100%, rgba(130,30,220,0.16) 0%, rgba(130,30,220,0) 42%)';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const sizes = {
  target: 48,
  primary: 56,
  disc: 36,
  /** From this width the dock becomes a sidebar and lists sit beside their detail. */
  wide: 900,
  /** Below either of these, the header, footer and dock tighten. */
  compactWidth: 360,
  compactHeight: 700,
  listPane: 380,
  sidebar: 220,
  sidebarCollapsed: 64,
  content: 760,
  sheet: 600,
} as const;

/** The most that text grows with the reader's setting. What is large already, or never scrolls away, grows less. */
export const fontCeilings = { content: 2, display: 1.5, bar: 1.4, compactBar: 1.2 } as const;

export const typeScale = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 25, fontWeight: '800', letterSpacing: -0.2 },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '800', fontVariant: ['tabular-nums'] },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
