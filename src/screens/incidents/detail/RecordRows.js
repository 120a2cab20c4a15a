import { useNavigation } from '@react-navigation/native';
import { Card, Row, useBusy, useDialogs } from '../../../components/index.js';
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
  const { syncRecords } = useSyncActions();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const canCommand = useHasRole('commander');
  const [busy, whileBusy] = useBusy();

  async function openReport() {
    await syncRecords();
    const count = records.actions.editsAbout(incident.id).filter(({ receipt }) => !receipt).length;
    const file = await fetchReport({ api, device }, incident, { language, units });
    if (!navigation.isFocused()) return;
    navigation.navigate('Viewer', { file });
    if (count > 0)
      dialogs.inform({
        title: t('incident.reportLacks', { count }),
        message: t('incident.reportLacksHint'),
      });
  }

  return (
    <Card>
      <Row
        icon="document-text"
        title={t('incident.report')}
        subtitle={t('incident.reportHint')}
        busy={busy}
        onPress={() => whileBusy(openReport)}
      />
      <Row
        icon="share"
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
