import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { insideOf } from '../../../domain/regions/ground.js';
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
const BEYOND = [-9, -9, 265, -9, 265, 265, -9, 265];

const pathOf = (lines) => lines.map((line) => `M${line.slice(0, 2)}L${line.slice(2)}`).join('');

/** Hides what lies beyond an outline's margin, and dims the margin. */
function masksOf(region) {
  if (!region.outline) return [];
  const [west, south, east, north] = region.bbox;
  const project = ([lon, lat]) =>
    [(lon - west) / (east - west), (north - lat) / (north - south)].map((at) =>
      (256 * at).toFixed(1),
    );
  function allBut(area) {
    const rings = insideOf([area]).flat();
    return pathOf([BEYOND, ...rings.map((ring) => ring.flatMap(project))]);
  }
  return [
    { d: allBut({ ...region, marginM: 0 }), opacity: 0.6 },
    { d: allBut(region), opacity: 1 },
  ];
}

/** A region's shape, with its main roads and rivers once the server has map data. */
export const RegionThumbnail = memo(function RegionThumbnail({ region }) {
  const sketch = useRecords(({ mapData }) => mapData.find(({ id }) => id === region.id)?.sketch);
  const masks = useMemo(() => masksOf(region), [region]);
  const [left, top, right, bottom] = mercatorBox(region.bbox);
  const scale = SIDE / Math.max(right - left, bottom - top);
  const [width, height] = [right - left, bottom - top].map((span) =>
    Math.max(NARROWEST, span * scale),
  );
  return (
    <View aria-hidden style={styles.tile}>
      <View style={[styles.shape, !region.outline && styles.paper, { width, height }]}>
        {sketch || region.outline ? (
          <Svg width={width} height={height} viewBox="0 0 256 256" preserveAspectRatio="none">
            <Path d={pathOf([BEYOND])} fill={colors.cream} />
            {Object.entries(STROKES).map(([kind, stroke]) => (
              <Path
                key={kind}
                d={pathOf(sketch?.[kind] ?? [])}
                fill="none"
                strokeLinecap="round"
                strokeLinejoin="round"
                {...stroke}
              />
            ))}
            {masks.map((mask) => (
              <Path key={mask.opacity} fill={colors.background} fillRule="evenodd" {...mask} />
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
  shape: { ...rounded, overflow: 'hidden' },
  paper: { backgroundColor: colors.cream },
});
