import { isEngaged } from '../../../../domain/board/board.js';
import { unitName } from '../../../../domain/schemas/board.js';
import { Card, Icon, Notice, Row, Tag, useDialogs } from '../../../components/index.js';
import { useBoard, useText } from '../../../context/stores.js';
import { unitsAt } from '../../../stores/incidents/board.js';
import { useFleet } from '../../shared/useFleet.js';
import { VehicleRow } from '../../shared/VehicleParts.js';
import { STATUS_LOOKS } from './statusLooks.js';
import { useBoardEdit } from './useBoardEdit.js';
import { useBusyElsewhere } from './useBusyElsewhere.js';

/** One tap puts a vehicle on the board. Its row stays, so the next one does not move. */
export function AlertUnits({ incidentId, onDone }) {
  const { t } = useText();
  const dialogs = useDialogs();
  const fleet = useFleet();
  const edit = useBoardEdit(incidentId);
  const busy = useBusyElsewhere(incidentId);
  const engaged = useBoard((board) => unitsAt(board, incidentId)).filter(isEngaged);

  async function addOther() {
    const name = await dialogs.prompt({
      title: t('board.otherUnit'),
      label: t('fleet.name'),
      confirmLabel: t('board.addOne'),
      autoCorrect: false,
      schema: unitName,
      save: (typed) => edit(({ alertByName }) => alertByName(incidentId, typed)),
    });
    if (name) onDone();
  }

  return (
    <>
      {fleet.length === 0 && <Notice tone="muted" message={t('board.noFleet')} />}
      <Card>
        {fleet.map((vehicle) => {
          const status = engaged.find(({ key }) => key === vehicle.id)?.status;
          const title = busy.get(vehicle.id);
          return (
            <VehicleRow
              key={vehicle.id}
              vehicle={vehicle}
              subtitle={vehicle.crew !== null && t('unit.people', { count: vehicle.crew })}
              trailing={
                status ? (
                  <Tag {...STATUS_LOOKS[status]} label={t(`unit.status.${status}`)} />
                ) : (
                  <Icon name="add-circle" size={28} />
                )
              }
              onPress={status ? undefined : () => edit(({ alert }) => alert(incidentId, vehicle))}
            >
              {title && <Tag tone="danger" icon="flame" label={t('board.busyAt', { title })} />}
            </VehicleRow>
          );
        })}
        <Row
          icon="create-outline"
          title={t('board.otherUnit')}
          subtitle={t('board.otherUnitHint')}
          onPress={addOther}
        />
      </Card>
    </>
  );
}
