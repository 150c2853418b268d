import { palette } from '@haulnote/presentation/look/palette';
import { StyleSheet } from 'react-native';

export { statusTones } from '@haulnote/presentation/look/state-tones';
export { palette, tones, type Tone } from '@haulnote/presentation/look/palette';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { group: 12, card: 14, sheet: 24, round: 999 } as const;

export const TOUCH_TARGET = 48;

export const typography = StyleSheet.create({
  display: { fontSize: 27, fontWeight: '800', letterSpacing: -0.5, color: palette.text },
  figure: { fontSize: 22, fontWeight: '800', letterSpacing: -0.3, color: palette.text },
  heading: { fontSize: 18, fontWeight: '800', letterSpacing: -0.2, color: palette.text },
  bar: { fontSize: 17, fontWeight: '600', letterSpacing: -0.2, color: palette.text },
  button: { fontSize: 16.5, fontWeight: '700', color: palette.text },
  input: { fontSize: 16, color: palette.text },
  title: { fontSize: 15.5, fontWeight: '700', color: palette.text },
  body: { fontSize: 14, lineHeight: 20, color: palette.secondary },
  label: { fontSize: 13, fontWeight: '600', color: palette.secondary },
  meta: { fontSize: 12.5, lineHeight: 17, color: palette.muted },
  section: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: palette.muted,
  },
  badge: { fontSize: 12, fontWeight: '700', color: palette.text },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** The part of a row that takes the spare width. */
  grow: { flex: 1, minWidth: 0, gap: 2 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  /** A label and its figure, which moves to the next line when they do not both fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  /** The label in a `spread` that may take several lines beside its figure. */
  lead: { flexGrow: 1, flexBasis: '58%' },
  stack: { gap: space.sm },
  centred: { alignItems: 'center', justifyContent: 'center' },
  /** The content of a scrolling screen. */
  page: { flexGrow: 1, padding: space.lg, gap: space.md },
});
