import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card, inLine, layouts, ProgressBar, Row, space, Text } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { AREAS } from './areas.js';

// A step is open while its count is the one that a new organization starts with.
const STEPS = [
  { area: 'regions', atFirst: 0, route: ['RegionEditor'] },
  { area: 'mapData', atFirst: 0 },
  { area: 'hydrants', atFirst: 0 },
  { area: 'objects', atFirst: 0 },
  { area: 'documents', atFirst: 0 },
  { area: 'users', atFirst: 1 },
];

export function SetupCard({ counts }) {
  const { t } = useText();
  const navigation = useNavigation();
  const open = STEPS.filter(({ area, atFirst }) => counts[area] === atFirst);
  if (open.length === 0 || STEPS.some(({ area }) => counts[area] === null)) return null;

  const done = STEPS.length - open.length;
  const progress = t('admin.setup.progress', { done, total: STEPS.length });
  return (
    <Card title={t('admin.setup.title')} icon="clipboard">
      <View style={styles.progress}>
        <ProgressBar value={done / STEPS.length} label={progress} style={layouts.fill} />
        <Text variant="label" tone="muted">
          {progress}
        </Text>
      </View>
      {open.map(({ area, route = AREAS[area].route }) => (
        <Row
          key={area}
          icon={AREAS[area].icon}
          title={t(`admin.setup.${area}.title`)}
          subtitle={t(`admin.setup.${area}.hint`)}
          onPress={() => navigation.navigate(...route)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ progress: { ...inLine, gap: space.gap, padding: space.gap } });
