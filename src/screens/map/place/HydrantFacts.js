import { View } from 'react-native';
import { layouts, Tag, Text } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { useReportMarker } from '../../shared/reports/useReporting.js';

const STATUS_LOOKS = {
  ok: { tone: 'ready', icon: 'checkmark-circle' },
  defect: { tone: 'danger', icon: 'close-circle' },
  reported: { tone: 'warning', icon: 'construct' },
  unknown: { tone: 'muted', icon: 'help-circle' },
};

export function HydrantFacts({ hydrant }) {
  const mark = useReportMarker();
  const { status, flowLpm, diameterMm, pressureBar, inspectedOn, notes } = mark(hydrant);
  const { t, format } = useText();
  return (
    <>
      <View style={layouts.wrap}>
        <Tag label={t(`hydrant.status.${status}`)} {...STATUS_LOOKS[status]} />
        <Tag
          icon="water"
          tone={flowLpm ? 'water' : 'muted'}
          label={flowLpm ? format.flow(flowLpm) : t('place.flowUnknown')}
        />
        {diameterMm ? <Tag tone="water" label={`Ø ${format.diameter(diameterMm)}`} /> : null}
        {pressureBar ? (
          <Tag icon="speedometer" tone="water" label={format.pressure(pressureBar)} />
        ) : null}
        {inspectedOn ? (
          <Tag
            icon="calendar"
            tone="muted"
            label={t('placeEditor.inspected', { day: format.day(inspectedOn) })}
          />
        ) : null}
      </View>
      {notes ? <Text selectable>{notes}</Text> : null}
    </>
  );
}
