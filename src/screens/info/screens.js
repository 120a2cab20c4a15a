import { DeletedScreen } from './DeletedScreen.js';
import { InfoScreen } from './InfoScreen.js';
import { ViewerScreen } from './ViewerScreen.js';

export const infoScreens = {
  Info: InfoScreen,
  Viewer: ViewerScreen,
  DeletedDocuments: DeletedScreen,
};
