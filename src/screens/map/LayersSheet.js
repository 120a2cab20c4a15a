import sortBy from 'lodash/sortBy.js';
import { StyleSheet, View } from 'react-native';
import { HYDRANT_KINDS } from '../../../domain/schemas/places.js';
import { Card, Choice, inLine, layouts, Sheet, space, Text } from '../../components/index.js';
import {
  useMapParts,
  useSettings,
  useSettingsActions,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { LayerSwitch } from '../shared/map/LayerSwitch.js';
import { useSyncAge } from '../shared/map/useSyncAge.js';
import { PlaceIcon } from '../shared/places/PlaceIcon.js';

const MODES = { day: 'sunny', night: 'moon', auto: 'contrast' };

function Legend() {
  const { t } = useText();
  const entries = [
    ...HYDRANT_KINDS.map((kind) => [`hydrant-${kind}`, t(`hydrant.kind.${kind}`)]),
    ['hydrant-underground-defect', t('hydrant.status.defect')],
    ['object-building', t('layers.object')],
  ];
  return (
    <Card title={t('layers.legend')} padded>
      <View style={styles.legend}>
        {entries.map(([icon, label]) => (
          <View key={icon} style={styles.entry}>
            <PlaceIcon name={icon} size={30} />
            <Text variant="caption" style={layouts.shrink}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** The row of a layer of synced records, which are as old as the last sync. */
function RecordsRow({ layer }) {
  const { t } = useText();
  const age = useSyncAge();
  return <LayerSwitch layer={layer} title={t(`layers.${layer}`)} subtitle={age} />;
}

export function LayersSheet() {
  const { t } = useText();
  const settingsActions = useSettingsActions();
  const { closeTool } = useToolActions();
  const mode = useSettings((state) => state.mapMode);
  const listed = Object.entries(useMapParts().layers).filter(([, { row }]) => row);

  return (
    <Sheet title={t('layers.title')} onClose={closeTool}>
      <Choice
        hideLabel
        label={t('layers.style')}
        options={Object.entries(MODES).map(([value, icon]) => ({
          value,
          icon,
          label: t(`layers.${value}`),
        }))}
        value={mode}
        onChange={(mapMode) => settingsActions.change({ mapMode })}
      />
      <Card>
        {sortBy(listed, ([, { row }]) => row).map(([name, { Row = RecordsRow }]) => (
          <Row key={name} layer={name} />
        ))}
      </Card>
      <Legend />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  entry: { ...inLine, width: '50%', gap: space.xs },
});
