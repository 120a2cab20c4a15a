import { bboxOf, growBbox } from '../../../../domain/geo.js';
import { Button, ButtonRow, Card, Notice, Row, Sheet } from '../../../components/index.js';
import {
  useCameraActions,
  useHasRole,
  useLayerSwitchActions,
  useRecord,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import { SyncTag } from '../../shared/SyncTag.js';
import { useUndoableChange } from '../../shared/useEdit.js';
import { useClosures } from './useClosures.js';

const SURROUNDINGS_M = 150;

function ClosureRow({ closure, onPress }) {
  const { t, format } = useText();
  const { collection, recordId, incidentId, until, signed, title } = closure;
  const record = useRecord(collection, recordId);
  const incident = useRecord('incidents', incidentId);
  const terms = [
    incident && t('closure.during', { title: incident.title }),
    until && t('closure.until', { time: format.dateTime(until) }),
  ];
  return (
    <Row
      icon="remove-circle"
      iconTone="danger"
      title={signed ? t('closure.bySign') : title || t('shape.closure')}
      subtitle={terms.filter(Boolean).join(' · ')}
      trailing={onPress || !record ? undefined : <SyncTag record={record} />}
      onPress={onPress}
    />
  );
}

function ClosureSheet({ closure }) {
  const { t } = useText();
  const { closeTool, peek } = useToolActions();
  const commands = useHasRole('commander');
  const change = useUndoableChange();
  const { collection, recordId: id, signed } = closure;

  const lift = () => change([{ collection, id, deleted: true }], t('closure.lifted'));

  const footer = commands && (
    <ButtonRow>
      {!signed && (
        <Button
          variant="secondary"
          icon="create"
          label={t('closure.edit')}
          onPress={() => peek('closureEditor', { id })}
        />
      )}
      <Button icon="checkmark" label={t('closure.lift')} onPress={lift} />
    </ButtonRow>
  );
  return (
    <Sheet title={t('route.obstacle.closure')} onClose={closeTool} footer={footer}>
      <Card>
        <ClosureRow closure={closure} />
      </Card>
    </Sheet>
  );
}

/** The closure that the record `id` makes, or else all that are in force. */
export function ClosuresTool({ id }) {
  const { t } = useText();
  const { closeTool, peek } = useToolActions();
  const { setLayer } = useLayerSwitchActions();
  const { fit } = useCameraActions();
  const commands = useHasRole('commander');
  const closures = useClosures();
  const chosen = closures.find(({ recordId }) => recordId === id);
  if (chosen) return <ClosureSheet closure={chosen} />;

  function show({ recordId, points }) {
    setLayer('closures', true);
    peek('closures', { id: recordId });
    fit(growBbox(bboxOf(points), SURROUNDINGS_M));
  }

  const footer = commands && (
    <Button icon="remove-circle" label={t('closure.add')} onPress={() => peek('closureEditor')} />
  );
  return (
    <Sheet title={t('closure.title')} onClose={closeTool} footer={footer}>
      {closures.length === 0 ? (
        <Notice tone="muted" message={t('closure.none')} />
      ) : (
        <Card>
          {closures.map((closure) => (
            <ClosureRow key={closure.id} closure={closure} onPress={() => show(closure)} />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
