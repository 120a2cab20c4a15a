import { StyleSheet, View } from 'react-native';
import { inkOf, INKS } from '../../../../domain/situation/inks.js';
import { centered, colors, Icon, radius, space, Touchable } from '../../../components/index.js';
import { useNight, useText } from '../../../context/stores.js';

export function InkRow({ value, onChange }) {
  const { t } = useText();
  const night = useNight();
  return (
    <View role="radiogroup" aria-label={t('draw.colour')} style={styles.row}>
      {INKS.map((ink) => {
        const chosen = ink === inkOf(value);
        return (
          <Touchable
            key={ink.name}
            role="radio"
            label={t(`draw.ink.${ink.name}`)}
            aria-checked={chosen}
            onPress={() => onChange(ink.day)}
            style={[
              styles.ink,
              { backgroundColor: night ? ink.night : ink.day },
              chosen && styles.chosen,
            ]}
          >
            {chosen && <Icon name="checkmark" color={night ? colors.onCream : colors.paper} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs + 2 },
  ink: {
    ...centered,
    flex: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.raised,
  },
  chosen: { borderWidth: 3, borderColor: colors.cream },
});
