import { settingsIn } from '../../../../domain/kinds/orgSettings.js';
import { Card, Loading, Notice, Screen, ToggleRow, useSave } from '../../../components/index.js';
import {
  useCollection,
  useOnline,
  useRecordActions,
  useRecords,
  useSession,
  useText,
} from '../../../context/stores.js';
import { GridCards } from './GridCards.js';

/** What an admin decides for every device. Each choice is saved at once. */
export function OrgSettingsScreen() {
  const { t } = useText();
  const online = useOnline();
  const organization = useSession((session) => session.organization);
  const loaded = useRecords((records) => records.loaded.orgSettings);
  const settings = settingsIn(useCollection('orgSettings'));
  const records = useRecordActions();
  const save = useSave();
  const change = (fields) =>
    save(() => records.save('orgSettings', { id: organization.id, ...fields }));
  return (
    <Screen title={t('admin.areas.orgSettings')} subtitle={organization?.name}>
      {!online && <Notice icon="cloud-offline" message={t('orgSettings.offline')} />}
      {loaded && (
        <Card title={t('info.section.documents')}>
          <ToggleRow
            icon="share-outline"
            title={t('orgSettings.share')}
            subtitle={t('orgSettings.shareHint')}
            value={settings.shareDocuments}
            onChange={(shareDocuments) => change({ shareDocuments })}
          />
        </Card>
      )}
      {loaded ? (
        <GridCards grid={settings.grid} onChange={(grid) => change({ grid })} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
