import { accessPointsOf, dialledDigits } from '../../../../domain/preplans/preplan.js';
import { HEADCOUNTS } from '../../../../domain/schemas/preplans.js';
import { Card, Icon, Row, useDialogs } from '../../../components/index.js';
import { useCameraActions, useDevice, useText } from '../../../context/stores.js';
import { PlaceIcon } from '../places/PlaceIcon.js';

const DOOR_ZOOM = 18;

function AccessRow({ name, note, at }) {
  const { t } = useText();
  const { moveTo, setFollowing } = useCameraActions();
  function show() {
    setFollowing(false);
    moveTo({ center: at, zoom: DOOR_ZOOM });
  }
  return (
    <Row
      leading={<PlaceIcon name={`access-${name}`} size={46} />}
      title={t(`lists.field.${name}`)}
      subtitle={note || t('preplan.showOnMap')}
      trailing={at && <Icon name="location" size={20} />}
      onPress={at ? show : undefined}
    />
  );
}

function ContactRow({ name, phone }) {
  const { t } = useText();
  const { dialer } = useDevice();
  const dialogs = useDialogs();
  if (!phone) return <Row icon="person" title={name} wholeTitle />;
  const call = () =>
    dialer.dial(dialledDigits(phone)).catch(() => dialogs.toast(t('preplan.noCall', { phone })));
  return (
    <Row
      icon="call"
      iconTone="ready"
      title={name || phone}
      subtitle={name && phone}
      label={t('preplan.call', { contact: `${name} ${phone}`.trim() })}
      trailing={null}
      onPress={call}
    />
  );
}

/** Who is in an object, how to get in, and whom to call. */
export function PreplanCards({ object }) {
  const { t, format } = useText();
  const { contacts = [] } = object;
  const points = accessPointsOf(object);
  const people = HEADCOUNTS.filter((field) => object[field] != null)
    .map((field) => t(`preplan.${field}`, { number: format.number(object[field]) }))
    .join(' · ');
  return (
    <>
      {(people !== '' || points.length > 0) && (
        <Card title={t('preplan.onSite')}>
          {people !== '' && <Row icon="people" title={people} subtitle={t('preplan.people')} />}
          {points.map((point) => (
            <AccessRow key={point.name} {...point} />
          ))}
        </Card>
      )}
      {contacts.length > 0 && (
        <Card title={t('lists.field.contacts')}>
          {contacts.map((contact, at) => (
            <ContactRow key={at} {...contact} />
          ))}
        </Card>
      )}
    </>
  );
}
