import { StyleSheet, View } from 'react-native';
import { floating, Notice, space, Tag } from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import { useGuidance, useText } from '../../context/stores.js';
import { shownDistance, shownWarning } from '../../services/route/wording.js';

const ICONS = { danger: 'warning', plume: 'cloud', downwind: 'flask', closure: 'remove-circle' };

function Warning({ warning, style, children }) {
  const text = useText();
  return (
    <Notice
      tone="danger"
      icon={ICONS[warning.kind]}
      message={shownWarning(text, warning)}
      style={[floating, style]}
    >
      {children}
    </Notice>
  );
}

function WarningTag({ warning: { kind, inM } }) {
  const text = useText();
  const words = [
    text.t(`route.obstacle.${kind}`),
    inM > 0 ? shownDistance(text, inM) : text.t('route.now'),
  ];
  return <Tag tone="danger" icon={ICONS[kind]} label={words.join(' · ')} style={styles.tag} />;
}

/** Over a small phone's map, the nearest hazard gets its sentence, and the others a few words. */
export function HazardWarnings({ inSheet }) {
  const { small } = useAppearance();
  const warnings = useGuidance((guidance) => guidance.warnings);
  if (inSheet || !small || warnings.length < 2)
    return warnings.map((warning) => <Warning key={warning.kind} warning={warning} />);

  const [nearest, ...others] = warnings;
  return (
    <Warning warning={nearest} style={styles.folded}>
      <View style={styles.others}>
        {others.map((warning) => (
          <WarningTag key={warning.kind} warning={warning} />
        ))}
      </View>
    </Warning>
  );
}

const styles = StyleSheet.create({
  folded: { paddingVertical: 6, gap: 0 },
  others: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  tag: { paddingHorizontal: space.xs, gap: 10 },
});
