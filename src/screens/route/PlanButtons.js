import { StyleSheet } from 'react-native';
import { nameOf } from '../../../domain/library/paths.js';
import { Button, Scroller, space, target } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { useDetectors } from '../shared/documents/useDetectors.js';
import { useDocuments } from '../shared/documents/useDocuments.js';
import { useOpenDocument } from '../shared/documents/useOpenDocument.js';

function labelOf(plan, plans) {
  const hasNamesake = plans.some((other) => other !== plan && other.title === plan.title);
  return hasNamesake && plan.folder ? `${nameOf(plan.folder)} › ${plan.title}` : plan.title;
}

/** The plans of the destination in one low row, after the detectors that its alarm names. */
export function PlanButtons({ incident, documentIds }) {
  const { t } = useText();
  const open = useOpenDocument();
  const plans = useDocuments(documentIds);
  const detectors = useDetectors(incident, plans);
  if (plans.length === 0) return null;
  const look = { variant: 'secondary', style: styles.button };
  return (
    <Scroller horizontal style={styles.strip} contentContainerStyle={styles.row}>
      {detectors.map(({ query, document, spot }) => (
        <Button
          key={[query, document.id]}
          {...look}
          icon="disc"
          label={t('viewer.detector', { name: query })}
          onPress={() => open(document, { page: spot.page, query })}
        />
      ))}
      {plans.map((plan) => (
        <Button
          key={plan.id}
          {...look}
          icon="document-text"
          label={labelOf(plan, plans)}
          onPress={() => open(plan)}
        />
      ))}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  row: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md },
  button: { flexGrow: 1, minHeight: target.least },
});
