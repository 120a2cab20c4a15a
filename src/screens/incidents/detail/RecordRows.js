import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { Card, colors, Row, useBusy, useDialogs } from '../../../components/index.js';
import {
  useApi,
  useDevice,
  useHasRole,
  useRecordStore,
  useSyncActions,
  useText,
} from '../../../context/stores.js';
import { fetchReport, shareSituation } from '../../../services/incidents/incidentFiles.js';
import { useShowOnMap } from '../../shared/map/useShowOnMap.js';

export function RecordRows({ incident }) {
  const { t, language, units } = useText();
  const api = useApi();
  const device = useDevice();
  const records = useRecordStore();
  const { syncNow } = useSyncActions();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const canCommand = useHasRole('commander');
  const [busy, whileBusy] = useBusy();

  async function openReport() {
    const file = await fetchReport({ api, device, syncNow }, incident, { language, units });
    if (navigation.isFocused()) navigation.navigate('Viewer', { file });
  }

  return (
    <Card>
      <Row
        icon="document-text"
        title={t('incident.report')}
        subtitle={t('incident.reportHint')}
        trailing={
          busy ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.cream} />
          ) : undefined
        }
        disabled={busy}
        onPress={() => whileBusy(openReport)}
      />
      <Row
        icon="share-social"
        title={t('incident.export')}
        subtitle={t('incident.exportHint')}
        disabled={busy}
        onPress={() => dialogs.attempt(() => shareSituation(device, records.getState(), incident))}
      />
      {canCommand && (
        <Row
          icon="create"
          title={t('incident.edit')}
          onPress={() => showOnMap('incidentEditor', { id: incident.id })}
        />
      )}
    </Card>
  );
}
