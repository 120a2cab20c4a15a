import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  Icon,
  inLine,
  layouts,
  radius,
  space,
  Text,
  Touchable,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useText } from '../../../context/stores.js';
import { AREAS } from './areas.js';

const TILES = ['users', 'regions', 'hydrants', 'objects', 'documents', 'incidents'];

export function CountTiles({ counts }) {
  const { t, format } = useText();
  const { wide } = useAppearance();
  const navigation = useNavigation();
  return (
    <View style={layouts.wrap}>
      {TILES.map((area) => {
        const name = t(`admin.areas.${area}`);
        const count = counts[area] === null ? '–' : format.number(counts[area]);
        return (
          <Touchable
            key={area}
            label={`${name}: ${count}`}
            onPress={() => navigation.navigate(...AREAS[area].route)}
            style={[styles.tile, wide && styles.third]}
          >
            <View style={styles.figure}>
              <Text variant="title" numberOfLines={1} style={layouts.fill}>
                {count}
              </Text>
              <Icon name={AREAS[area].icon} />
            </View>
            <Text variant="label" tone="muted">
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  third: { flexBasis: '30%', paddingHorizontal: space.gap },
  figure: { ...inLine, gap: space.xs },
});
