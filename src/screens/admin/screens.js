import mapValues from 'lodash/mapValues.js';
import { EmptyState, Screen } from '../../components/index.js';
import { useHasRole } from '../../context/services.js';
import { useText } from '../../context/text.js';
import { AdminHomeScreen } from './home/AdminHomeScreen.js';
import { IntakeKeysScreen } from './keys/IntakeKeysScreen.js';
import { AdminRecordScreen } from './record/AdminRecordScreen.js';
import { UsersScreen } from './users/UsersScreen.js';

// A role can be taken away while one of these screens is open.
const forAdmins = (AdminScreen) =>
  function AdminsOnly(props) {
    const { t } = useText();
    const allowed = useHasRole('admin');
    if (allowed) return <AdminScreen {...props} />;
    return (
      <Screen title={t('admin.title')}>
        <EmptyState icon="lock-closed" title={t('admin.noLongerAdmin')} />
      </Screen>
    );
  };

export const adminScreens = mapValues(
  {
    Admin: AdminHomeScreen,
    Users: UsersScreen,
    IntakeKeys: IntakeKeysScreen,
    AdminRecord: AdminRecordScreen,
  },
  forAdmins,
);
