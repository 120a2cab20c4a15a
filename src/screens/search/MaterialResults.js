import { StyleSheet } from 'react-native';
import { Card, space } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { MaterialRows } from '../shared/MaterialRow.js';

export function MaterialResults({ materials, onChoose }) {
  const { t } = useText();
  return (
    <Card title={t('cordon.title')} style={styles.card}>
      <MaterialRows materials={materials} onChoose={onChoose} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: space.md, marginBottom: space.gap } });
