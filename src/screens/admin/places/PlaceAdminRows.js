import pick from 'lodash/pick.js';
import { Card, Row, useDialogs } from '../../../components/index.js';
import {
  useDevice,
  useHasRole,
  useRecord,
  useRecordActions,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import { COLLECTION_OF } from '../../../services/map/place.js';

function PinRows({ place }) {
  const { t } = useText();
  const toolActions = useToolActions();
  const add = (collection) => () => toolActions.openTool('editPlace', { collection, at: place });
  return (
    <>
      <Row icon="water" title={t('placeEditor.addHydrant')} onPress={add('hydrants')} />
      <Row icon="business" title={t('placeEditor.addObject')} onPress={add('objects')} />
    </>
  );
}

function RecordRows({ collection, id }) {
  const { t } = useText();
  const device = useDevice();
  const toolActions = useToolActions();
  const recordActions = useRecordActions();
  const dialogs = useDialogs();
  const defect = useRecord(collection, id)?.status === 'defect';

  const change = (fields, message) =>
    dialogs.attempt(async () => {
      const steps = await recordActions.change([{ ...fields, collection, id }]);
      device.haptics.success();
      dialogs.toast(t(message), () => dialogs.attempt(() => recordActions.undo(steps)));
    });

  async function move() {
    const initial = recordActions.find(collection, id);
    const spot = await toolActions.pickPoint({ title: t('placeEditor.move'), initial });
    if (spot) await change({ ...pick(spot, 'lat', 'lon'), seen: initial }, 'placeEditor.moved');
  }

  function remove() {
    toolActions.closeTool();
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
        onPress={() => toolActions.openTool('editPlace', { collection, id })}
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
