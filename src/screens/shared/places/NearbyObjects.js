import { NO_OBJECT } from '../../../../domain/schemas/incidents.js';
import { Card, Row, Text, useDialogs } from '../../../components/index.js';
import { useHasRole, useText, useToolActions } from '../../../context/stores.js';
import { objectPlace } from '../../../services/map/place.js';
import { useUndoableChange } from '../useEdit.js';
import { PlaceIcon } from './PlaceIcon.js';

/** The objects near a place, which are not its `scene`. At an `incident`, a commander can choose one. */
export function NearbyObjects({ incident, scene, nearby }) {
  const { t, format } = useText();
  const { peek } = useToolActions();
  const change = useUndoableChange();
  const dialogs = useDialogs();
  const mayChoose = useHasRole('commander') && Boolean(incident);
  if (nearby.length === 0 && !(scene && mayChoose)) return null;

  async function choose() {
    const options = [
      ...nearby.map(({ object, distanceM }) => ({
        value: object.id,
        icon: 'business',
        label: `${object.name} · ${format.distance(distanceM)}`,
      })),
      ...(scene ? [{ value: NO_OBJECT, icon: 'close', label: t('scene.none') }] : []),
    ];
    const objectId = await dialogs.choose({ title: t('scene.which'), options });
    const { id } = incident;
    const chosen = { collection: 'incidents', id, seen: incident, objectId };
    if (objectId) await change([chosen], t('scene.changed'), id);
  }

  return (
    <Card
      role="group"
      aria-label={t('scene.nearby')}
      title={nearby.length > 0 && t('scene.nearby')}
    >
      {nearby.map(({ object, distanceM }) => (
        <Row
          key={object.id}
          leading={<PlaceIcon name={`object-${object.type}`} size={46} />}
          title={object.name}
          subtitle={object.address}
          trailing={<Text variant="strong">{format.distance(distanceM)}</Text>}
          onPress={() => peek('place', { place: objectPlace(object) }, { over: true })}
        />
      ))}
      {mayChoose && (
        <Row
          icon="repeat"
          title={t(scene ? 'scene.change' : 'scene.choose')}
          subtitle={scene?.name}
          onPress={choose}
        />
      )}
    </Card>
  );
}
