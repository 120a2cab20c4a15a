import { StyleSheet } from 'react-native';
import { colors, inLine, space, widths } from './theme.js';

/** The arrangements that many screens share. A file's own styles hold what is particular to it. */
export const layouts = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  middle: { alignSelf: 'center' },
  screen: { flex: 1, backgroundColor: colors.background },
  pane: { flex: 1, gap: space.gap, paddingBottom: space.md },
  panel: { width: widths.panel },
  cards: { gap: space.md },
  stack: { gap: space.gap },
  tight: { gap: space.xs },
  below: { marginTop: space.xs },
  listEnd: { paddingBottom: space.md },
  row: { flexDirection: 'row', gap: space.sm },
  line: { ...inLine, gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
