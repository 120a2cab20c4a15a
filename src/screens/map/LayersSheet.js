import { StyleSheet, View } from 'react-native';
import { HYDRANT_KINDS } from '../../../domain/schemas/places.js';
import {
  Card,
  Choice,
  Sheet,
  space,
  Text,
  ToggleRow,
  useDialogs,
  useNow,
} from '../../components/index.js';
import {
  useLayerSwitchActions,
  useLayerSwitches,
  useSettings,
  useSettingsActions,
  useSync,
  useToolActions,
} from '../../context/stores.js';
import { useText } from '../../context/text.js';
import { HazardLayerRows } from '../hazards/HazardLayerRows.js';
import { DocumentLayerRows } from '../info/DocumentLayerRows.js';
import { PlaceIcon } from '../shared/places/PlaceIcon.js';

const OWN_LAYERS = { hydrants: 'water', objects: 'business', drawings: 'pencil' };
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
            <Text variant="caption" style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function LayersSheet() {
  const { t, format } = useText();
  const { attempt } = useDialogs();
  const settingsActions = useSettingsActions();
  const { setLayer } = useLayerSwitchActions();
  const { closeTool } = useToolActions();
  const layers = useLayerSwitches((state) => state.layers);
  const mode = useSettings((state) => state.mapMode);
  const syncedAt = useSync((sync) => sync.lastSyncAt);
  const now = useNow();
  const age = syncedAt
    ? t('layers.synced', { age: format.age(syncedAt, now) })
    : t('layers.neverSynced');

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
        onChange={(mapMode) => attempt(() => settingsActions.change({ mapMode }))}
      />
      <Card>
        {Object.entries(OWN_LAYERS).map(([name, icon]) => (
          <ToggleRow
            key={name}
            icon={icon}
            title={t(`layers.${name}`)}
            subtitle={age}
            value={layers[name]}
            onChange={(on) => setLayer(name, on)}
          />
        ))}
        <HazardLayerRows />
        <DocumentLayerRows />
      </Card>
      <Legend />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  entry: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
});
