import { PlaceListScreen } from './PlaceListScreen.js';

// The importer brings thousands of map projections with it, so it loads on first use.
function ListImport(props) {
  const { ListImportScreen } = require('./import/ListImportScreen.js');
  return <ListImportScreen {...props} />;
}

export const placesScreens = { AdminPlaces: PlaceListScreen, ListImport };
