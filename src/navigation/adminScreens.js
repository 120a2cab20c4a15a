import mapValues from 'lodash/mapValues.js';
import { EmptyState, Screen } from '../components/index.js';
import { useHasRole, useText } from '../context/stores.js';
import { DevicesScreen } from '../screens/admin/devices/DevicesScreen.js';
import { AdminHomeScreen } from '../screens/admin/home/AdminHomeScreen.js';
import { IntakeKeysScreen } from '../screens/admin/keys/IntakeKeysScreen.js';
import { PlaceListScreen } from '../screens/admin/places/PlaceListScreen.js';
import { AdminRecordScreen } from '../screens/admin/record/AdminRecordScreen.js';
import { RosterScreen } from '../screens/admin/roster/RosterScreen.js';
import { FieldReportsScreen } from '../screens/admin/upkeep/FieldReportsScreen.js';
import { UsersScreen } from '../screens/admin/users/UsersScreen.js';
import { VehicleEditorScreen } from '../screens/admin/vehicles/VehicleEditor.js';
import { VehiclesScreen } from '../screens/admin/vehicles/VehiclesScreen.js';
import { FeedsScreen } from '../screens/hazards/FeedsScreen.js';
import { DeletedScreen } from '../screens/info/DeletedScreen.js';
import { ReviewsScreen } from '../screens/info/ReviewsScreen.js';
import { PlanLinksScreen } from '../screens/info/tree/PlanLinksScreen.js';
import { TreeImportScreen } from '../screens/info/tree/TreeImportScreen.js';
import { VersionsScreen } from '../screens/info/VersionsScreen.js';
import { RegionEditorScreen } from '../screens/regions/editor/RegionEditorScreen.js';
import { MapDataScreen } from '../screens/route/MapDataScreen.js';

// These two bring thousands of map projections with them, so they load on first use.
function ListImport(props) {
  const { ListImportScreen } = require('../screens/admin/places/import/ListImportScreen.js');
  return <ListImportScreen {...props} />;
}

function OrgSettings() {
  const { OrgSettingsScreen } = require('../screens/admin/settings/OrgSettingsScreen.js');
  return <OrgSettingsScreen />;
}

const Admin = (props) => <AdminHomeScreen {...props} screens={adminScreens} />;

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
    Admin,
    AdminPlaces: PlaceListScreen,
    AdminRecord: AdminRecordScreen,
    DeletedDocuments: DeletedScreen,
    DocumentVersions: VersionsScreen,
    Devices: DevicesScreen,
    Feeds: FeedsScreen,
    FieldReports: FieldReportsScreen,
    IntakeKeys: IntakeKeysScreen,
    MapData: MapDataScreen,
    PlanLinks: PlanLinksScreen,
    RegionEditor: RegionEditorScreen,
    Reviews: ReviewsScreen,
    Roster: RosterScreen,
    TreeImport: TreeImportScreen,
    Users: UsersScreen,
    VehicleEditor: VehicleEditorScreen,
    Vehicles: VehiclesScreen,
    ListImport,
    OrgSettings,
  },
  forAdmins,
);
