import { placesScreens } from '../screens/admin/places/screens.js';
import { adminScreens } from '../screens/admin/screens.js';
import { hazardsScreens } from '../screens/hazards/screens.js';
import { incidentsScreens } from '../screens/incidents/screens.js';
import { infoScreens } from '../screens/info/screens.js';
import { mapScreens } from '../screens/map/screens.js';
import { regionsScreens } from '../screens/regions/screens.js';
import { routeScreens } from '../screens/route/screens.js';
import { searchScreens } from '../screens/search/screens.js';
import { settingsScreens } from '../screens/settings/screens.js';

/** Every screen behind the sign-in, by route name. The first is home. */
export const accountScreens = {
  ...mapScreens,
  ...searchScreens,
  ...routeScreens,
  ...incidentsScreens,
  ...hazardsScreens,
  ...infoScreens,
  ...regionsScreens,
  ...settingsScreens,
  ...adminScreens,
  ...placesScreens,
};
