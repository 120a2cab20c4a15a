import { StyleSheet } from 'react-native';
import { Card, space } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { MaterialRow } from '../shared/MaterialRow.js';

export function MaterialResults({ materials, onChoose }) {
  const { t } = useText();
  return (
    <Card title={t('cordon.title')} style={styles.card}>
      {materials.map((found) => (
        <MaterialRow
          key={found.un || found.material}
          found={found}
          onPress={() => onChoose(found)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: space.md, marginBottom: space.gap } });
