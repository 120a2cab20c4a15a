import { StyleSheet, View } from 'react-native';
import {
  centered,
  colors,
  Icon,
  layouts,
  radius,
  space,
  Text,
  Touchable,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

const ICONS = { name: 'search', draw: 'pencil', layer: 'layers', frame: 'scan' };

/** The four ways to give a region its shape. `chosen` is the one that it came from, if known. */
export function ShapeTiles({ chosen, onChoose }) {
  const { t } = useText();
  return (
    <View role="radiogroup" aria-label={t('regions.shape.title')} style={layouts.row}>
      {Object.entries(ICONS).map(([way, icon]) => {
        const tone = way === chosen ? 'dark' : 'plain';
        return (
          <Touchable
            key={way}
            role="radio"
            aria-checked={way === chosen}
            label={t(`regions.shape.${way}`)}
            onPress={() => onChoose(way)}
            style={[styles.tile, way === chosen && styles.chosen]}
          >
            <Icon name={icon} size={20} tone={tone} />
            <Text variant="label" tone={tone} center tight>
              {t(`regions.shape.${way}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...centered,
    flex: 1,
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.cream },
});
