import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isEngaged } from '../../../../domain/board/board.js';
import { Button, Card, layouts, Loading, Row, Scroller, space } from '../../../components/index.js';
import {
  useBoard,
  useHasRole,
  useRecord,
  useRecords,
  useSession,
  useText,
} from '../../../context/stores.js';
import { syncStateOf } from '../../../services/sync/syncState.js';
import { unitsAt } from '../../../stores/incidents/board.js';
import { SyncTag } from '../../shared/SyncTag.js';
import { TileButton } from '../TileButton.js';
import { AlertUnits } from './AlertUnits.js';
import { UnitRow } from './UnitRow.js';
import { useBoardEdit } from './useBoardEdit.js';
import { useBusyElsewhere } from './useBusyElsewhere.js';

function CommandRow({ incidentId }) {
  const { t, format } = useText();
  const edit = useBoardEdit(incidentId);
  const canCommand = useHasRole('commander');
  const userId = useSession(({ user }) => user?.id);
  const command = useBoard(({ commands }) => commands[incidentId]);
  const take = () => edit(({ takeCommand }) => takeCommand(incidentId), t('board.youCommand'));
  return (
    <Row
      icon={command ? 'ribbon' : 'ribbon-outline'}
      iconTone="warning"
      title={command?.name ?? t('board.nobodyCommands')}
      subtitle={command && t('board.commandSince', { time: format.time(command.createdAt) })}
      action={
        canCommand &&
        command?.createdBy !== userId && (
          <TileButton
            icon="ribbon"
            caption={t('board.takeCommand')}
            onPress={take}
            style={styles.take}
          />
        )
      }
    >
      {command && syncStateOf(command) === 'local' && <SyncTag record={command} />}
    </Row>
  );
}

/** Who is in command, and the incident's units. */
export function Board({ incidentId }) {
  const { t } = useText();
  const canCommand = useHasRole('commander');
  const loaded = useRecords((records) => records.loaded.unitEntries && records.loaded.handovers);
  const open = useRecord('incidents', incidentId)?.status === 'active';
  const units = useBoard((board) => unitsAt(board, incidentId));
  const busy = useBusyElsewhere(incidentId);
  const [unfolded, setUnfolded] = useState(null);
  if (!loaded) return <Loading />;
  return (
    <Card>
      <CommandRow incidentId={incidentId} />
      {units.map((unit) => (
        <UnitRow
          key={unit.key}
          unit={unit}
          busyAt={open && isEngaged(unit) && busy.get(unit.key)}
          unfolded={unit.key === unfolded}
          onUnfold={setUnfolded}
        />
      ))}
      {units.length === 0 && (
        <Row
          icon="people-outline"
          title={t('board.empty')}
          subtitle={t(canCommand ? 'board.emptyHint' : 'board.emptyForMember')}
        />
      )}
    </Card>
  );
}

/** Goes from the board to the choice of units, and back. */
export function AddUnitsButton({ adding, onChange }) {
  const { t } = useText();
  return (
    <Button
      icon={adding ? 'checkmark' : 'add'}
      label={t(adding ? 'common.done' : 'board.add')}
      onPress={() => onChange(!adding)}
    />
  );
}

/** The board as a page of an incident's details. */
export function BoardPage({ incidentId }) {
  const canCommand = useHasRole('commander');
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Scroller contentContainerStyle={layouts.stack}>
        {adding && canCommand ? (
          <AlertUnits incidentId={incidentId} onDone={() => setAdding(false)} />
        ) : (
          <Board incidentId={incidentId} />
        )}
      </Scroller>
      {canCommand && <AddUnitsButton adding={adding} onChange={setAdding} />}
    </>
  );
}

const styles = StyleSheet.create({
  take: { width: 92, marginRight: space.xs, marginVertical: space.sm, paddingVertical: 6 },
});
