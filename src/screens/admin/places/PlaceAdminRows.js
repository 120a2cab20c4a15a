import pick from 'lodash/pick.js';
import { Card, Row } from '../../../components/index.js';
import { useHasRole, useRecord, useText, useToolActions } from '../../../context/stores.js';
import { COLLECTION_OF } from '../../../services/map/place.js';
import { useUndoableChange } from '../../shared/useEdit.js';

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
  const toolActions = useToolActions();
  const changeAll = useUndoableChange();
  const record = useRecord(collection, id);
  const defect = record?.status === 'defect';
  const change = (fields, message) => changeAll([{ ...fields, collection, id }], t(message));

  async function move() {
    const spot = await toolActions.pickPoint({ title: t('placeEditor.move'), initial: record });
    if (spot) await change({ ...pick(spot, 'lat', 'lon'), seen: record }, 'placeEditor.moved');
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
