import pick from 'lodash/pick.js';
import { Card, Row, useDialogs } from '../../../components/index.js';
import { useAppStore, useHasRole, useServices } from '../../../context/services.js';
import { useText } from '../../../context/text.js';
import { COLLECTION_OF } from '../../../services/map/place.js';

function PinRows({ place }) {
  const { t } = useText();
  const { map } = useServices();
  const add = (collection) => () => map.getState().openTool('editPlace', { collection, at: place });
  return (
    <>
      <Row icon="water" title={t('placeEditor.addHydrant')} onPress={add('hydrants')} />
      <Row icon="business" title={t('placeEditor.addObject')} onPress={add('objects')} />
    </>
  );
}

function RecordRows({ collection, id }) {
  const { t } = useText();
  const { device, map, records } = useServices();
  const dialogs = useDialogs();
  const defect = useAppStore('records', (all) => all.find(collection, id)?.status === 'defect');
  const save = (fields) =>
    dialogs.attempt(() => records.getState().save(collection, { ...fields, id }));

  async function change(fields, message) {
    const before = {
      deleted: false,
      ...pick(records.getState().find(collection, id), Object.keys(fields)),
    };
    if (!(await save(fields))) return;
    device.haptics.success();
    dialogs.toast(t(message), { actionLabel: t('common.undo'), onAction: () => save(before) });
  }

  async function move() {
    const initial = records.getState().find(collection, id);
    const spot = await map.getState().pickPoint({ title: t('placeEditor.move'), initial });
    if (spot) await change(pick(spot, 'lat', 'lon'), 'placeEditor.moved');
  }

  function remove() {
    map.getState().closeTool();
    return change({ deleted: true }, 'placeEditor.deleted');
  }

  return (
    <>
      {collection === 'hydrants' && (
        <Row
          icon={defect ? 'checkmark-circle' : 'construct'}
          title={t(defect ? 'placeEditor.markWorking' : 'placeEditor.markDefect')}
          trailing={null}
          onPress={() => change({ status: defect ? 'ok' : 'defect' }, 'placeEditor.saved')}
        />
      )}
      <Row
        icon="create"
        title={t(`placeEditor.${collection}.edit`)}
        onPress={() => map.getState().openTool('editPlace', { collection, id })}
      />
      <Row icon="move" title={t('placeEditor.move')} onPress={move} />
      <Row icon="trash" tone="danger" title={t('common.delete')} trailing={null} onPress={remove} />
    </>
  );
}

/** What an admin can do to the place whose sheet is open. */
export function PlaceAdminRows({ place }) {
  const { t } = useText();
  const allowed = useHasRole('admin');
  if (!allowed) return null;
  return (
    <Card title={t('placeEditor.manage')}>
      {place.kind === 'pin' ? (
        <PinRows place={place} />
      ) : (
        <RecordRows collection={COLLECTION_OF[place.kind]} id={place.id} />
      )}
    </Card>
  );
}
