import { useState } from 'react';
import {
  Button,
  Caption,
  Card,
  EmptyState,
  Loading,
  Panes,
  Screen,
  usePanes,
} from '../../../components/index.js';
import { useRecords, useText } from '../../../context/stores.js';
import { describeSizes } from '../../../services/route/vehicleForm.js';
import { syncStateOf } from '../../../services/sync/syncState.js';
import { ConflictNotice } from '../../shared/ConflictNotice.js';
import { SyncTag } from '../../shared/SyncTag.js';
import { useFleet } from '../../shared/useFleet.js';
import { VehicleRow } from '../../shared/VehicleParts.js';
import { VehicleEditor } from './VehicleEditor.js';

export function VehiclesScreen({ navigation }) {
  const text = useText();
  const { t } = text;
  const fleet = useFleet();
  const loaded = useRecords((records) => records.loaded.vehicles);
  const panes = usePanes();
  const [open, setOpen] = useState(null);

  async function edit(id) {
    if (!panes.split) navigation.navigate('VehicleEditor', { id });
    else if ((!open || open.id !== id) && (await panes.mayReplace())) setOpen({ id });
  }

  const beside = open ? (
    <VehicleEditor key={open.id} id={open.id} onDone={() => setOpen(null)} />
  ) : (
    fleet.length > 0 && <EmptyState icon="bus" title={t('fleet.choose')} />
  );
  return (
    <Panes panes={panes} beside={beside}>
      <Screen
        title={t('admin.areas.vehicles')}
        footer={<Button icon="add" label={t('fleet.add')} onPress={() => edit()} />}
      >
        <ConflictNotice among={['vehicles']} />
        {!loaded && <Loading />}
        {loaded && fleet.length === 0 && (
          <EmptyState icon="bus-outline" title={t('fleet.empty')} message={t('fleet.emptyHint')} />
        )}
        <Card>
          {fleet.map((vehicle) => (
            <VehicleRow
              key={vehicle.id}
              vehicle={vehicle}
              subtitle={vehicle.crew !== null && t('unit.people', { count: vehicle.crew })}
              selected={panes.split && vehicle.id === open?.id}
              onPress={() => edit(vehicle.id)}
            >
              <Caption>{describeSizes(vehicle, text)}</Caption>
              {syncStateOf(vehicle) !== 'synced' && <SyncTag record={vehicle} />}
            </VehicleRow>
          ))}
        </Card>
      </Screen>
    </Panes>
  );
}
