import { StyleSheet, View } from 'react-native';
import {
  floating,
  IconButton,
  inLine,
  layouts,
  Notice,
  Scroller,
  space,
  target,
  Touchable,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useText, useToolActions } from '../../../context/stores.js';
import { IncidentChip } from '../../incidents/IncidentChip.js';
import { GetReadyPrompt } from '../../regions/GetReadyPrompt.js';
import { OfflineBadge } from '../../shared/map/OfflineBadge.js';
import { useChipRoom } from '../../shared/map/useChipRoom.js';
import { useMapMargins } from '../../shared/map/useMapMargins.js';
import { useLayerParts } from '../layers.js';
import { SearchButton } from './SearchButton.js';

function Chips() {
  const { wide } = useAppearance();
  const { folded, brief } = useChipRoom();
  const layerChips = useLayerParts('Chip').map(([name, Chip]) => <Chip key={name} />);
  const badges = useLayerParts('Badge').map(([name, Badge]) => <Badge key={name} />);
  if (folded) {
    return (
      <View style={[styles.line, brief && layouts.fill]}>
        <Scroller horizontal contentContainerStyle={[layouts.line, layouts.grow]}>
          <IncidentChip />
          {badges}
          {layerChips}
        </Scroller>
        <OfflineBadge />
      </View>
    );
  }
  const firstLine = (
    <>
      <IncidentChip />
      {badges}
      <OfflineBadge />
    </>
  );
  if (wide)
    return (
      <View style={[styles.chips, styles.beside]}>
        {firstLine}
        {layerChips}
      </View>
    );
  return (
    <>
      <View style={styles.line}>{firstLine}</View>
      <View style={styles.chips}>{layerChips}</View>
    </>
  );
}

/** On a wide screen the chips stand beside the search, so that a side panel has more height. */
export function TopBar({ baseMap, toolOpen, withSearch, onHeight }) {
  const { t } = useText();
  const { wide } = useAppearance();
  const { brief } = useChipRoom();
  const { top, left, right } = useMapMargins();
  const { peek } = useToolActions();
  return (
    <View style={[styles.bar, { top, left, right }]}>
      <View
        style={[styles.column, wide ? layouts.panel : layouts.fill]}
        onLayout={({ nativeEvent: { layout } }) => layout.height && onHeight(layout.height)}
      >
        {withSearch && (
          <View style={styles.row}>
            <SearchButton brief={brief} onPress={() => peek('search')} />
            {brief && <Chips />}
            <IconButton
              overMap
              size={brief ? target.least : target.main}
              icon="layers"
              label={t('layers.title')}
              onPress={() => peek('layers')}
            />
          </View>
        )}
        {!wide && !brief && <Chips />}
        {!toolOpen && baseMap.status === 'missing' && (
          <Touchable onPress={baseMap.retry}>
            <Notice icon="map" message={t(`map.noBaseMap.${baseMap.reason}`)} style={floating} />
          </Touchable>
        )}
        {!toolOpen && <GetReadyPrompt />}
      </View>
      {wide && <Chips />}
    </View>
  );
}

const loose = { gap: space.sm, pointerEvents: 'box-none' };

const styles = StyleSheet.create({
  bar: { ...loose, position: 'absolute', flexDirection: 'row', alignItems: 'flex-start' },
  column: loose,
  row: { ...loose, flexDirection: 'row' },
  line: { ...loose, ...inLine },
  chips: { ...loose, ...inLine, flexWrap: 'wrap' },
  beside: { flex: 1, paddingTop: space.xs },
});
