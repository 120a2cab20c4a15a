import { hasRole } from '../../../domain/roles.js';
import { Card, LinkRow, Logo, Row, Screen } from '../../components/index.js';
import { useSession, useText } from '../../context/stores.js';
import { ConflictNotice } from '../shared/ConflictNotice.js';

function Link({ route, ...look }) {
  const { t } = useText();
  return (
    <LinkRow
      {...look}
      title={t(`more.${route}.title`)}
      subtitle={t(`more.${route}.hint`)}
      to={route}
    />
  );
}

export function MoreScreen() {
  const { t } = useText();
  const user = useSession((session) => session.user);
  const organization = useSession((session) => session.organization);
  if (!user) return null;
  return (
    <Screen title={t('more.title')}>
      <Card>
        <Row
          leading={<Logo size={46} />}
          title={user.displayName}
          subtitle={`${t(`role.${user.role}`)} · ${organization.name}`}
        />
      </Card>
      <ConflictNotice />
      <Card title={t('more.operations')}>
        <Link route="Incidents" icon="flame" iconTone="danger" />
        <Link route="Gauges" icon="water" iconTone="water" />
        <Link route="Info" icon="folder" />
      </Card>
      <Card title={t('more.device')}>
        <Link route="Regions" icon="map" />
        <Link route="Settings" icon="settings" />
      </Card>
      {hasRole(user, 'admin') && (
        <Card title={t('more.organization')}>
          <Link route="Admin" icon="shield-checkmark" />
        </Card>
      )}
    </Screen>
  );
}
