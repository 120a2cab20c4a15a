import { useMemo } from 'react';
import { View } from 'react-native';
import { Button, Card, layouts, Notice, Sheet, Text } from '../../../components/index.js';
import { useHasRole, useRecord, useText, useToolActions } from '../../../context/stores.js';
import { COLLECTION_OF, recordPlace } from '../../../services/map/place.js';
import { pinLayer } from '../../../services/map/selectionLayer.js';
import { PlaceAdminRows } from '../../admin/places/PlaceAdminRows.js';
import { SetIncidentLocationButton } from '../../incidents/SetIncidentLocationButton.js';
import { ConflictNotice } from '../../shared/ConflictNotice.js';
import { PlanRows } from '../../shared/documents/PlanRows.js';
import { useToolShown } from '../../shared/map/toolHooks.js';
import { useMapLayer } from '../../shared/map/useMapLayer.js';
import { NearestHydrants } from '../../shared/places/NearestHydrants.js';
import { Hazards } from '../../shared/preplan/Hazards.js';
import { PreplanCards } from '../../shared/preplan/PreplanCards.js';
import { ProblemNotices, ReportRows } from '../../shared/reports/Reports.js';
import { HydrantFacts } from './HydrantFacts.js';
import { PositionCard } from './PositionCard.js';
import { useFramePlace } from './useFramePlace.js';
import { useNearestAddress } from './useNearestAddress.js';

/** Marks a place on the map while its sheet shows. */
function usePin({ kind, lat, lon }) {
  const description = useMemo(() => pinLayer('place-pin', { kind, lat, lon }), [kind, lat, lon]);
  useMapLayer('place-pin', 'selection', useToolShown() ? description : null);
}

/** An object, a hydrant or a pin. It follows its record, so an edit shows at once. */
export function PlaceSheet({ place: opened }) {
  const { t } = useText();
  const { openTool, closeTool } = useToolActions();
  const commands = useHasRole('commander');
  const { kind, id } = opened;
  const record = useRecord(COLLECTION_OF[kind], id);
  const place = record ? recordPlace(kind, record, t) : opened;
  const gone = kind !== 'pin' && (!record || record.deleted);
  const object = kind === 'object' && !gone ? record : null;
  const { near } = useNearestAddress(place);
  usePin(place);
  useFramePlace(place);

  const where =
    kind === 'pin' && place.address
      ? place.locality
      : place.address || near || (kind === 'pin' && t('place.pin'));
  const subtitle = [object && t(`object.type.${object.type}`), where].filter(Boolean).join(' · ');
  // Stacked, these two would leave a small phone no room for the place itself.
  const actions = (
    <View style={layouts.row}>
      <Button
        style={layouts.grow}
        label={t('place.navigate')}
        onPress={() => openTool('navigate', { to: place })}
      />
      <SetIncidentLocationButton place={place} />
    </View>
  );

  return (
    <Sheet
      roomy={object?.documentIds.length > 1 || object?.hazards?.length > 0}
      title={place.title}
      subtitle={subtitle}
      onClose={closeTool}
      footer={actions}
    >
      <Hazards object={object} />
      {kind !== 'pin' && <ConflictNotice about={id} />}
      {gone && <Notice message={t('place.gone')} />}
      {place.unknownNumber ? (
        <Notice message={t('search.unknownNumber', { number: place.unknownNumber })} />
      ) : null}
      {kind === 'hydrant' && !gone && (
        <>
          <HydrantFacts hydrant={record} />
          <ProblemNotices id={id} />
          <ReportRows about="hydrants" subject={record} />
          <PlaceAdminRows place={place} />
        </>
      )}
      {object && <ProblemNotices id={id} />}
      {object?.notes ? <Text selectable>{object.notes}</Text> : null}
      {object?.documentIds.length > 0 && (
        <Card>
          <PlanRows documentIds={object.documentIds} />
        </Card>
      )}
      <NearestHydrants point={place} brief={kind === 'object'} />
      {object && <PreplanCards object={object} />}
      <PositionCard point={place} />
      {commands && (
        <Button
          variant="dark"
          icon="cloud"
          label={t('place.plume')}
          onPress={() => openTool('plume', { place })}
        />
      )}
      {object && <ReportRows about="objects" subject={object} />}
      {kind !== 'hydrant' && !gone && <PlaceAdminRows place={place} />}
    </Sheet>
  );
}
