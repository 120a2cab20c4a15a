import { StyleSheet, View } from 'react-native';
import {
  colors,
  Icon,
  inLine,
  layouts,
  radius,
  space,
  Text,
  tones,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { useScene } from '../places/useScene.js';

export const HAZARD_ICONS = {
  explosive: 'warning',
  radioactive: 'nuclear',
  biological: 'bug',
  toxic: 'skull',
  corrosive: 'beaker',
  flammable: 'bonfire',
  gas: 'cloud',
  highVoltage: 'flash',
  batteries: 'battery-charging',
  solar: 'grid',
  collapse: 'trending-down',
};

/** What can hurt a crew at an object. */
export function Hazards({ object }) {
  const { t } = useText();
  const { hazards = [], hazardNote } = object ?? {};
  if (hazards.length === 0 && !hazardNote) return null;
  return (
    <View role="group" aria-label={t('lists.field.hazards')} style={hazardNote ? styles.box : null}>
      {hazards.length > 0 && (
        <View style={styles.badges}>
          {hazards.map((hazard) => (
            <View key={hazard} style={styles.badge}>
              <Icon name={HAZARD_ICONS[hazard]} size={18} tone="dark" />
              <Text variant="strong" tone="dark" style={layouts.shrink}>
                {t(`preplan.hazard.${hazard}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {hazardNote ? (
        <View style={[layouts.line, styles.note]}>
          {hazards.length === 0 && <Icon name="warning" size={20} tone="danger" />}
          <Text variant="label" selectable style={layouts.shrink}>
            {hazardNote}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** The hazards of the object that is the scene of an incident or another `place`. */
export const SceneHazards = ({ place }) => <Hazards object={useScene(place).object} />;

const styles = StyleSheet.create({
  box: {
    gap: 6,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: tones.danger.ground,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  badge: {
    ...inLine,
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tile,
    backgroundColor: colors.red,
  },
  note: { paddingHorizontal: space.xs },
});
