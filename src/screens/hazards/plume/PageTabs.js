import sumBy from 'lodash/sumBy.js';
import { StyleSheet, View } from 'react-native';
import {
  centered,
  colors,
  Icon,
  layouts,
  radius,
  Scroller,
  space,
  Text,
  Touchable,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { aeglLevelOf } from '../../../services/hazards/plumeForm.js';

const SUMMARIES = {
  source: ({ run }, { format }) => `${format.number(run.rateGs, 1)} g/s`,
  wind: ({ run, windIsStale }, { t, format }) =>
    windIsStale ? t('hazards.stale') : format.windSpeed(run.windSpeedMs),
  class: ({ run }) => run.stability,
  limits: ({ run }, { t }) =>
    run.thresholds.every((mgM3) => aeglLevelOf(run, mgM3)) ? 'AEGL' : t('plume.ownLimits'),
  objects: ({ zones }, { format }) => format.number(sumBy(zones, 'length')),
};

/** Each tab shows its page's main value, so that the whole run reads at a glance. */
export function PageTabs({ form, page, wrong, onChange }) {
  const text = useText();
  const tabs = Object.entries(SUMMARIES).map(([name, summarize]) => {
    const chosen = name === page;
    const stale = name === 'wind' && form.windIsStale;
    const tone = stale ? 'warning' : 'plain';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={chosen}
        style={[styles.tab, chosen && styles.chosen]}
        onPress={() => onChange(name)}
      >
        <Text variant="caption" tone={chosen ? 'dark' : 'muted'} tight>
          {text.t(`plume.page.${name}`)}
        </Text>
        {wrong.includes(name) ? (
          <Icon name="alert-circle" size={18} tone={chosen ? 'dark' : 'danger'} />
        ) : (
          <Text variant="label" tone={chosen ? 'dark' : tone} tight>
            {form.run ? summarize(form, text) : '–'}
          </Text>
        )}
      </Touchable>
    );
  });
  return (
    <View role="tablist" style={styles.bar}>
      <Scroller horizontal contentContainerStyle={layouts.grow}>
        {tabs}
      </Scroller>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
  tab: { ...centered, flexGrow: 1, paddingHorizontal: space.xs, borderRadius: radius.card },
  chosen: { backgroundColor: colors.cream },
});
