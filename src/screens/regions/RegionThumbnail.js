import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { mercatorBox } from '../../../domain/regions/tiles.js';
import { centered, colors, Icon, radius, space } from '../../components/index.js';
import { useRecords } from '../../context/stores.js';

const SIDE = 84;
const NARROWEST = 24;

// The thumbnail's coordinates run from 0 to 256 across the region.
const STROKES = {
  minor: { stroke: colors.muted, strokeWidth: 2, opacity: 0.7 },
  water: { stroke: colors.blue, strokeWidth: 11, opacity: 0.75 },
  main: { stroke: colors.amber, strokeWidth: 3.5, opacity: 0.75 },
};

const pathOf = (lines) => lines.map((line) => `M${line.slice(0, 2)}L${line.slice(2)}`).join('');

/** A region's shape, with its main roads and rivers once the server has map data. */
export const RegionThumbnail = memo(function RegionThumbnail({ region }) {
  const outline = useRecords(({ mapData }) => mapData.find(({ id }) => id === region.id)?.sketch);
  const [left, top, right, bottom] = mercatorBox(region.bbox);
  const scale = SIDE / Math.max(right - left, bottom - top);
  const [width, height] = [right - left, bottom - top].map((span) =>
    Math.max(NARROWEST, span * scale),
  );
  return (
    <View aria-hidden style={styles.tile}>
      <View style={[styles.shape, { width, height }]}>
        {outline ? (
          <Svg width={width} height={height} viewBox="0 0 256 256" preserveAspectRatio="none">
            {Object.entries(STROKES).map(([kind, stroke]) => (
              <Path
                key={kind}
                d={pathOf(outline[kind] ?? [])}
                fill="none"
                strokeLinecap="round"
                strokeLinejoin="round"
                {...stroke}
              />
            ))}
          </Svg>
        ) : (
          <Icon name="map-outline" color={colors.onCreamMuted} />
        )}
      </View>
    </View>
  );
});

const rounded = { ...centered, borderRadius: radius.tile };

const styles = StyleSheet.create({
  tile: {
    ...rounded,
    width: SIDE,
    height: SIDE,
    marginVertical: space.xs,
    backgroundColor: colors.background,
  },
  shape: { ...rounded, overflow: 'hidden', backgroundColor: colors.cream },
});
