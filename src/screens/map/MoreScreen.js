import { hasRole } from '../../../domain/roles.js';
import {
  Card,
  layouts,
  LinkRow,
  Logo,
  Row,
  Screen,
  Scroller,
  SplitView,
} from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import { useSession, useText } from '../../context/stores.js';
import { ConflictNotice } from '../shared/ConflictNotice.js';
import { MapBesideMore } from './MapBesideMore.js';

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

function Menu() {
  const { t } = useText();
  const user = useSession((session) => session.user);
  const organization = useSession((session) => session.organization);
  if (!user) return null;
  return (
    <>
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
        <Link route="Gauges" icon="analytics" iconTone="water" />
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
    </>
  );
}

export function MoreScreen() {
  const { t } = useText();
  const { tablet } = useAppearance();
  const menu = (
    <Scroller contentContainerStyle={[layouts.cards, layouts.listEnd]}>
      <Menu />
    </Scroller>
  );
  return (
    <Screen scroll={false} full={tablet} title={t('more.title')}>
      {tablet ? <SplitView detail={<MapBesideMore />}>{menu}</SplitView> : menu}
    </Screen>
  );
}
