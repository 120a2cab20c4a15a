import { StyleSheet, View } from 'react-native';
import { space, Tag } from '../../../components/index.js';
import { useText } from '../../../context/text.js';

const STATUS_LOOKS = {
  ok: { tone: 'ready', icon: 'checkmark-circle' },
  defect: { tone: 'danger', icon: 'close-circle' },
  unknown: { tone: 'muted', icon: 'help-circle' },
};

export function HydrantFacts({ hydrant: { status, flowLpm } }) {
  const { t, format } = useText();
  return (
    <View style={styles.tags}>
      <Tag label={t(`hydrant.status.${status}`)} {...STATUS_LOOKS[status]} />
      <Tag
        icon="water"
        tone={flowLpm ? 'water' : 'muted'}
        label={flowLpm ? format.flow(flowLpm) : t('place.flowUnknown')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
